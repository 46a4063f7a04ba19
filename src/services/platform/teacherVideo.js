import { createVideoPlayer } from 'expo-video';

/** A player for a class's video. The caller releases it. */
export async function openTeacherVideo({ apiUrl, api }, videoKey) {
  const path = `/media/${encodeURIComponent(videoKey)}`;
  // A pass outlasts the access token. Offline there is none, and a cached video plays without it.
  const { pass } = await api.request('POST', `${path}/pass`).catch(() => ({}));
  const player = createVideoPlayer({
    uri: apiUrl + path,
    headers: pass ? { Authorization: `Bearer ${pass}` } : {},
    useCaching: true,
  });
  player.audioMixingMode = 'mixWithOthers';
  return player;
}
