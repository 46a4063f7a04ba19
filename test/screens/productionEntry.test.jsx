import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { clearVideoCacheAsync, createVideoPlayer } from 'expo-video';
import { AccessibilityInfo, PermissionsAndroid, Platform } from 'react-native';
import { sampleSession } from '../support/sampleSessions.js';
import {
  advanceClock,
  getAccount,
  pressText,
  registerAppHooks,
  signOut,
  signUp,
  waitForText,
} from './support/app';
import { VIDEO_CLASS, backend, files, keychain, simulation } from './support/device.js';

function mockPermissionResult(result) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) =>
      Object.fromEntries(permissions.map((permission) => [permission, result])),
    );
}

async function startFirstClass() {
  await pressText('First Steps');
  await pressText('Start');
  await waitForText('Hold');
}

async function saveSession() {
  const session = sampleSession(1, {
    startedAt: new Date().toISOString(),
    classTitle: 'Café flow',
  });
  await act(() => getAccount().sessions.save(session));
}

describe('the production entry', () => {
  registerAppHooks();
  beforeEach(() => mockPermissionResult('granted'));

  test('stores tokens only in the keychain, for this device only', async () => {
    await signUp();
    const [{ value, options }] = keychain.values();
    expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(JSON.parse(value).refreshToken);
  });

  test('clears the keychain, storage and video cache on sign-out', async () => {
    await signUp();
    await signOut();
    expect(keychain.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(clearVideoCacheAsync).toHaveBeenCalled();
  });

  test('completes sign-out when clearing the video cache fails', async () => {
    await signUp();
    clearVideoCacheAsync.mockRejectedValueOnce(new Error('The cache directory does not exist'));
    await signOut();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('announces a field error to the screen reader', async () => {
    await signUp();
    await pressText('Designer');
    await pressText('New class');
    await pressText('Save and preview');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
  });

  test('saves a cue volume set by a screen reader', async () => {
    await signUp();
    await pressText('Settings');
    fireEvent(screen.getByLabelText('Cue volume'), 'valueChange', 40);
    await waitForText('40%');
    expect(getAccount().profile.store.getState().user.cueVolume).toBe(0.4);
  });

  test('pairs two sensors by wiggling, and calibrates them', async () => {
    await signUp('Pair sensors');
    for (const slot of ['chest', 'pelvis']) {
      await waitForText(`Wiggle the sensor for your ${slot}`);
      await advanceClock(2000);
      simulation.sensorOn(slot).wiggle();
    }
    await waitForText('Now put them on');
    await pressText('Calibrate');
    await waitForText(/^Calibrated at/);
    expect(screen.getAllByText(/^Calibrated at/)).toHaveLength(2);
  });

  test('gives a cue and "Good" through speech and haptics', async () => {
    await signUp();
    await act(() => simulation.pairWith(getAccount().kit));
    simulation.attend(getAccount().practices);
    await startFirstClass();
    notificationAsync.mockClear();
    await waitForText('Good');
    expect(speak).toHaveBeenLastCalledWith('Good', expect.objectContaining({ volume: 1 }));
    expect(notificationAsync.mock.calls).toEqual([['warning'], ['success']]);
  });

  test('keeps the screen awake and overrides the silent switch during a class', async () => {
    await signUp();
    await startFirstClass();
    expect(useKeepAwake).toHaveBeenCalled();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  test('asks for confirmation on back navigation during a class', async () => {
    await signUp();
    await startFirstClass();
    await act(async () => router.back());
    expect(screen.getByText('End this class?')).toBeOnTheScreen();
  });

  test('opens a class video with caching, and releases the player afterwards', async () => {
    await signUp();
    await pressText(VIDEO_CLASS.title);
    await pressText('Start');
    await pressText('End');
    await pressText('End class');
    expect(createVideoPlayer).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: `${backend.url}/media/${VIDEO_CLASS.videoKey}`,
        useCaching: true,
      }),
    );
    expect(createVideoPlayer.mock.results[0].value.release).toHaveBeenCalledTimes(1);
  });

  test('renders the timeline chart and a session’s detail', async () => {
    await signUp();
    await saveSession();
    await pressText('Timeline');
    fireEvent(screen.getByLabelText(/^Score chart/), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
    await pressText('Café flow');
    await waitForText('Pose by pose');
    expect(screen.getAllByTestId('pose-result')).toHaveLength(2);
  });

  test('writes an export as UTF-8 and opens the share sheet', async () => {
    await signUp();
    await saveSession();
    await pressText('Settings');
    await pressText('Export data');
    await pressText(/^Session totals/);
    const [[uri, bytes]] = files;
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
    expect(Buffer.from(bytes).toString()).toContain('Café flow');
  });

  test('saves a class from the designer', async () => {
    await signUp();
    await pressText('Designer');
    await pressText('New class');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Morning');
    await pressText('Add poses');
    await pressText('Mountain');
    await pressText('Done · 1 pose');
    await pressText('Save and preview');
    expect(screen.getByText('Your class')).toBeOnTheScreen();
  });

  test('says that purchases are unavailable when the billing module is not linked', async () => {
    await signUp();
    await pressText('Settings');
    await pressText('Subscription');
    expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  });

  test('offers the finished poses after a render error during a class', async () => {
    await signUp();
    await startFirstClass();
    await advanceClock(3000);
    console.error.mockImplementation(() => {});
    const practice = getAccount().practices.store.getState().active;
    await act(async () => practice.store.setState({ view: null }));
    await pressText('Back to Plumbline');
    console.error.mockReset();
    await waitForText('Your practice');
    expect(screen.getAllByTestId('pose-result')).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test.each([
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
    ])(
      'requests the permissions of API level %i when pairing',
      async (apiLevel, expectedPermissions) => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
        await signUp('Pair sensors');
        expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
      },
    );

    test('requests no permission when pairing is skipped', async () => {
      await signUp();
      await startFirstClass();
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });

    test('offers practice without sensors when the permission is denied', async () => {
      mockPermissionResult('denied');
      await signUp('Pair sensors');
      expect(screen.getByText('Practise without sensors')).toBeOnTheScreen();
    });
  }
});
