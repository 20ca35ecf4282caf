/** The till that took the demo shop's past payments. */
export const DEMO_TILL_ID = '7d1f0c52-6a3e-4b8d-9c41-0f5e2a7b9d10';
