import { setAudioModeAsync } from 'expo-audio';

/** Sets up the audio session that speech and noise share. Never rejects. */
export async function applyAudioMode(): Promise<void> {
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      // In the other modes Android pauses or halves the noise whenever something else takes audio focus.
      interruptionMode: 'mixWithOthers',
    });
  } catch {
    // Sound still plays in the default mode, unless the silent switch is on, and the app warns of that.
  }
}
