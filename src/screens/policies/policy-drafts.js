export function hasDraft(policy) {
    return policy.status === 'draft' || Boolean(policy.draftTitle);
}

/** The text that an edit starts from, and that publishing would put in force. */
export function getWorkingText(policy) {
    return {
        title: policy.draftTitle ?? policy.title,
        bodyMd: policy.draftBodyMd ?? policy.bodyMd,
    };
}
