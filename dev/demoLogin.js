export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_CLASS_ID = 'first-steps';
