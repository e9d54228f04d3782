import * as v from 'valibot';

export const favouriteSchema = v.object({
  id: v.string(),
  targetType: v.picklist(['content', 'place']),
  targetId: v.string(),
  title: v.string(),
  savedAt: v.string(),
});
export type Favourite = v.InferOutput<typeof favouriteSchema>;
export type FavouriteTarget = Omit<Favourite, 'id' | 'savedAt'>;
