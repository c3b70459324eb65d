/** The phone tests run twice: Jest has a project for each platform. */
export const isAndroid = process.env.EXPO_OS === 'android';
