import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it goes home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
