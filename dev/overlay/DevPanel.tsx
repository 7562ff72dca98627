import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';

import { Chip, Column, Row, SwitchRow, Text } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { baseApi } from '@/services/api/baseApi';
import { useAppDispatch } from '@/stores/hooks';
import { signOut, startSession } from '@/stores/sessionActions';
import { formatWeekdayDateTime } from '@/utils/instants';

import { emitTestPush } from '../device/notifications';
import { setFlag, type DevFlag } from '../settings';
import { advanceServerClock, createSession, findLastCode } from './devApi';
import { useFlag } from './useFlag';

const TEST_LOGINS = ['renter@example.com', 'renter2@example.com', 'owner@example.com'];
const CLOCK_STEPS = { '+1 hour': 3600, '+1 day': 86_400, '+1 week': 604_800 };

function FlagSwitch({ flag, label }: { flag: DevFlag; label: string }) {
  return (
    <SwitchRow label={label} value={useFlag(flag)} onChange={(value) => setFlag(flag, value)} />
  );
}

function reportError(error: unknown): void {
  toast.error(String(error));
}

export function DevPanel({ onClose, onHide }: { onClose: () => void; onHide: () => void }) {
  const dispatch = useAppDispatch();
  const [lastCode, setLastCode] = useState<string | null>(null);
  const currentTime = useCurrentTime();

  useEffect(() => {
    findLastCode().then(setLastCode, reportError);
  }, []);

  async function signInAs(email: string) {
    const session = await createSession(email);
    await dispatch(signOut());
    await dispatch(startSession(session));
    onClose();
  }

  async function advanceClock(seconds: number) {
    await advanceServerClock(seconds);
    // Refetches the open queries, whose responses set the app's clock.
    dispatch(baseApi.internalActions.onFocus());
  }

  function sendTestPush() {
    onClose();
    emitTestPush();
  }

  return (
    <Column gap="xs">
      <Text variant="smallStrong">Sign in as</Text>
      <Row wrap gap="xs">
        {TEST_LOGINS.map((email) => (
          <Chip key={email} label={email} onPress={() => signInAs(email).catch(reportError)} />
        ))}
      </Row>
      <Text variant="smallStrong" selectable>
        Last code: {lastCode ?? 'none yet'}
      </Text>
      <Text variant="smallStrong">Clock: {formatWeekdayDateTime(currentTime)}</Text>
      <Row wrap gap="xs">
        {Object.entries(CLOCK_STEPS).map(([label, seconds]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => advanceClock(seconds).catch(reportError)}
          />
        ))}
      </Row>
      <FlagSwitch flag="isOffline" label="Offline" />
      <FlagSwitch flag="isLocationDenied" label="Refuse location" />
      <FlagSwitch flag="isCameraDenied" label="Refuse the camera" />
      <FlagSwitch flag="isPushDenied" label="Refuse notifications" />
      <Row wrap gap="xs">
        <Chip label="Send a test push" onPress={sendTestPush} />
        <Chip label="Hide until reload" onPress={onHide} />
      </Row>
    </Column>
  );
}
