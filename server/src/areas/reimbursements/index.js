export const reimbursementsArea = {};
