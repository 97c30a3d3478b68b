import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { attempt, Row } from '@/components';
import { backUp } from '../back-up';
import { restore } from '../restore';

export function BackupRows() {
  const [isBackingUp, setBackingUp] = useState(false);

  async function backUpOnce(): Promise<void> {
    setBackingUp(true);
    await attempt(backUp);
    setBackingUp(false);
  }

  return (
    <>
      <Row
        icon={Archive}
        label="Back up the library"
        caption="Fractals, scripts and animations in one file"
        disabled={isBackingUp}
        onPress={backUpOnce}
      />
      <Row
        icon={ArchiveRestore}
        label="Restore a backup"
        caption="Adds to the library and replaces nothing"
        onPress={() => attempt(restore)}
      />
    </>
  );
}
