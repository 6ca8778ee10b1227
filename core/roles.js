/** `external` is the committee's outside member, who has no rights beyond committee work. */
export const ROLE_LABELS = {
    hr: 'HR admin',
    manager: 'Manager',
    leader: 'Leader',
    external: 'External member',
};

export const ALL_ROLES = Object.keys(ROLE_LABELS);
export const STAFF_ROLES = ['hr', 'manager', 'leader'];
export const HR_ONLY = ['hr'];
export const HR_AND_LEADERS = ['hr', 'leader'];
export const HR_AND_MANAGERS = ['hr', 'manager'];
