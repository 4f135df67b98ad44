// The answer that a collector has given to one of the system's permission prompts.

export type Permission = 'undetermined' | 'granted' | 'denied';
