export type FavouriteTarget = {
  targetType: 'content' | 'place';
  targetId: string;
  title: string;
};

export type Favourite = FavouriteTarget & {id: string; savedAt: string};
