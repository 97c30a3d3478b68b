import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { Icon, messageOf, prompt, Row, Sheet } from '@/components';
import { startChecks, type Finding } from '../device-checks';
import { useAnswer } from '../use-answer';

function CheckRow({ name, finding }: { name: string; finding(): Promise<Finding> }) {
  const { value, error } = useAnswer(finding);
  const caption = error ? messageOf(error) : value?.text;
  const verdict = value?.isGood ? <Icon as={CircleCheck} tone="success" /> : <Icon as={CircleAlert} tone="warning" />;
  return (
    <Row
      label={name}
      caption={caption ?? 'Checking…'}
      leading={caption ? verdict : <Icon as={CircleDashed} tone="muted" />}
    />
  );
}

function Checks() {
  const [checks] = useState(startChecks);
  return checks.map((check) => <CheckRow key={check.name} {...check} />);
}

export const showDeviceCheck = (): Promise<unknown> =>
  prompt((answer, open) => (
    <Sheet open={open} onClose={() => answer(undefined)} title="Device check" size="fit">
      <Checks />
    </Sheet>
  ));
