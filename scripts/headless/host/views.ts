import {later} from './clock';
import {stopwatch} from './engine';
import {standIn} from './standIn';

type Props = Record<string, unknown>;
export type View = {
  name: string;
  props: Props;
  children: View[];
  handle: unknown;
};
type Dispatch = (handle: unknown, type: string, event: object) => void;

const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;
let priority = DEFAULT_PRIORITY;
let dispatch: Dispatch;

/** Every view tree so far, and how many views were made for them. */
export const drawn = {commits: [] as {at: number; tree: View[]}[], views: 0};

export function sendEvent(view: View, type: string, event: object = {}): void {
  priority = DISCRETE_PRIORITY;
  dispatch(view.handle, type, event);
  priority = DEFAULT_PRIORITY;
}

function clone(view: View, changes?: Props, children?: View[]): View {
  return {
    name: view.name,
    props: changes ? {...view.props, ...changes} : view.props,
    children: children ?? view.children.slice(),
    handle: view.handle,
  };
}

/** Fabric, which here keeps the tree but lays out and draws nothing. */
export const nativeFabricUIManager = standIn({
  createNode(
    _tag: number,
    name: string,
    _root: number,
    props: Props | null,
    handle: unknown,
  ): View {
    drawn.views++;
    // The map mounts its pins only once it is ready.
    if (name === 'RNMapsMapView')
      later(() => dispatch(handle, 'topMapReady', {}));
    return {name, props: props ?? {}, children: [], handle};
  },
  cloneNode: (view: View) => clone(view),
  cloneNodeWithNewProps: (view: View, props: Props) => clone(view, props),
  cloneNodeWithNewChildren: (view: View) => clone(view, undefined, []),
  cloneNodeWithNewChildrenAndProps: (view: View, props: Props) =>
    clone(view, props, []),
  appendChild: (parent: View, child: View) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set: View[], child: View) => set.push(child),
  completeRoot: (_root: number, tree: View[]) =>
    drawn.commits.push({at: stopwatch(), tree}),
  registerEventHandler: (handler: Dispatch) => (dispatch = handler),
  unstable_DefaultEventPriority: DEFAULT_PRIORITY,
  unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => priority,
});
