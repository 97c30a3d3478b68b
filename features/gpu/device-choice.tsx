import Cpu from 'lucide-react-native/icons/cpu';
import Gpu from 'lucide-react-native/icons/gpu';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { Row, SegmentedControl, type Glyph, type Option } from '@/components';
import { push } from '@/features/navigation/routes';
import { checkTrial, useIsUnlocked } from '@/features/store';
import type { Device } from './on-device';

/** The device that a render would really use. */
export const useDevice = (wanted: Device): Device => (useIsUnlocked('gpu') ? wanted : 'cpu');

interface DeviceChoiceProps {
  label?: string;
  icon?: Glyph;
  value: Device;
  onChange(device: Device): void;
}

/** A locked GPU leads to the Store. */
export function DeviceChoice({ label = 'Device', icon, value, onChange }: DeviceChoiceProps) {
  const isUnlocked = useIsUnlocked('gpu');
  useEffect(() => void checkTrial(), []);
  const options: Option<Device>[] = [
    { value: 'cpu', label: 'CPU', icon: Cpu },
    { value: 'gpu', label: 'GPU', icon: isUnlocked ? Gpu : Lock },
  ];
  return (
    <Row label={label} icon={icon} caption={isUnlocked ? undefined : 'GPU is an add-on'}>
      <SegmentedControl
        label={label}
        className="w-40"
        options={options}
        value={useDevice(value)}
        onChange={(device) => (isUnlocked ? onChange(device) : push('AddOns'))}
      />
    </Row>
  );
}
