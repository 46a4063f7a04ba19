import { FilePathSource, Input, MP4 } from 'mediabunny';

// H.264's Baseline, Main and High profiles. Many phones can't decode the 10-bit and 4:4:4 ones.
const PLAYS_EVERYWHERE = /^avc1\.(42|4d|64)/i;

// A file that was cut short still states its full length. A whole one can be out by a few frames.
const SHORTFALL_SEC = 1;

async function inspect(input) {
  const picture = await input.getPrimaryVideoTrack();
  const sound = await input.getPrimaryAudioTrack();
  if (!picture) return { fault: 'has no picture' };
  if (!PLAYS_EVERYWHERE.test(await picture.getCodecParameterString())) {
    return { fault: 'has a picture format that some phones can’t play' };
  }
  if (!sound) return { fault: 'has no sound, so nobody would hear the way into a pose' };
  if ((await sound.getCodec()) !== 'aac')
    return { fault: 'has a sound format that some phones can’t play' };
  const durationSec = await input.computeDuration();
  const statedSec = await input.getDurationFromMetadata();
  return statedSec > durationSec + SHORTFALL_SEC ? { fault: 'is cut short' } : { durationSec };
}

/** Gives `{ durationSec }`, or a `fault` that completes a sentence about the file. */
export async function inspectVideo(path) {
  const input = new Input({ formats: [MP4], source: new FilePathSource(path) });
  try {
    return await inspect(input);
  } catch {
    return { fault: 'can’t be read as an mp4 video' };
  } finally {
    input.dispose();
  }
}
