export const BUILT_IN_CONTEXTS = ['literature', 'science', 'health', 'everyday'];

/** The context of a user's challenge that has no subject. */
export const CUSTOM_CONTEXT = 'custom';

export const CHALLENGE_CONTEXTS = [...BUILT_IN_CONTEXTS, CUSTOM_CONTEXT];
