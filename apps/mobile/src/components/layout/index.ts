export { BareStack } from './BareStack';
export { FixedScreen } from './FixedScreen';
export { ListScreen } from './ListScreen';
export { MissingData, QueryView, shownData, type QueryState } from './QueryView';
export { RoleTabs } from './RoleTabs';
export { Screen } from './Screen';
export { SplitScreen, useIsWide } from './SplitScreen';
export { goBack } from './TitleBar';
export { ToastOutlet } from './ToastOutlet';
