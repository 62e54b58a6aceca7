const resolving = (value?: unknown) => jest.fn(async () => value);

/** Stand-ins for the native modules that a session uses. */
export const haptics = { impactAsync: resolving(), ImpactFeedbackStyle: { Heavy: 'heavy' } };
export const keepAwake = { activateKeepAwakeAsync: resolving(), deactivateKeepAwake: resolving() };
export const speech = { speak: jest.fn(), stop: resolving(), isSpeakingAsync: resolving(false) };
