export const approvalsArea = {};
