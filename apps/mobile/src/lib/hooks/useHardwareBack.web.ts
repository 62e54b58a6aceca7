/** A browser has no such button. */
export function useHardwareBack(): void {}
