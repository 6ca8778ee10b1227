export { LinkGroups, LinkRow } from './LinkGroups.js';
export { PagedList } from './PagedList.js';
export { QueryStatus, QueryView } from './QueryView.js';
export { RecordLoader } from './RecordLoader.js';
export { Screen, ScrollBody } from './Screen.js';
