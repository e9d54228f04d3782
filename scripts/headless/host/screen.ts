import {drawn, type View} from './views';

const ICON_GLYPHS = /[\ue000-\uf8ff\u{f0000}-\u{ffffd}]/gu;

/** Leaves out inactive tabs, and the pages beneath the top one of a stack. */
function visible(views: View[]): View[] {
  return views
    .filter(({props}) => props.display !== 'none' && props.activityState !== 0)
    .flatMap(view => [
      view,
      ...visible(
        view.name === 'RNSScreenStack'
          ? view.children.slice(-1)
          : view.children,
      ),
    ]);
}

function textIn(views: View[]): string[] {
  return visible(views)
    .map(({props}) => String(props.text ?? '').replace(ICON_GLYPHS, ''))
    .filter(Boolean);
}

function nameOf({props, children}: View): string {
  const name = props.accessibilityLabel ?? props.title;
  return String(name ?? textIn(children).join(' '));
}

function lineFor(view: View): string {
  const {text, title, accessibilityLabel, accessibilityState} = view.props;
  const state = accessibilityState as {checked?: boolean} | undefined;
  if (state?.checked) return `${nameOf(view)} ✓`;
  return String(accessibilityLabel ?? title ?? text ?? '').replace(
    ICON_GLYPHS,
    '',
  );
}

const latest = (): View[] =>
  drawn.commits[drawn.commits.length - 1]?.tree ?? [];

/** A line for each text, title and label. A checked control's ends in " ✓". */
export function screenText(tree = latest()): string {
  return visible(tree).map(lineFor).filter(Boolean).join('\n');
}

/** The last match is the one drawn on top. */
export function findControl(name: string): View | undefined {
  const pattern = new RegExp(name);
  return visible(latest())
    .filter(view => view.props.accessible && view.name !== 'RCTText')
    .filter(view => pattern.test(nameOf(view)))
    .pop();
}
