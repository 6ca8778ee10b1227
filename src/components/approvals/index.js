export { ApprovalCard } from './ApprovalCard.js';
export { DecisionButtons } from './DecisionButtons.js';
export { DecisionNotice, getDecisionBadge } from './DecisionNotice.js';
export { LeaderWaitNotice } from './LeaderWaitNotice.js';
