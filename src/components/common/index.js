export { FilterSheet, useFilters } from './FilterSheet.js';
export { FooterBar } from './FooterBar.js';
export { LinkGroups, LinkRow } from './LinkGroups.js';
export { DialogButtons, OnlineButton } from './OnlineButtons.js';
export { PagedList } from './PagedList.js';
export { QueryStatus, QueryView } from './QueryView.js';
export { FormRecordLoader, RecordLoader } from './RecordLoader.js';
export { Screen, ScrollBody } from './Screen.js';
export { ShowMoreButton } from './ShowMoreButton.js';
