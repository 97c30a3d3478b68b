import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Banner, Button, IconButton } from '@/components';
import { dismissFinding, useRecordReports } from '@/services/records';
import { fractals } from '../store';

/** What storage has to tell: saves that failed, and one finding at a time. */
export function Findings() {
  const findings = useRecordReports((reports) => reports.findings);
  const [finding] = findings;
  const alike = findings.filter((other) => other === finding).length - 1;
  const unsaved = fractals.useStore(({ pending }) => [...pending.values()].includes('failed'));
  if (!finding && !unsaved) return null;
  return (
    <View className="gap-2 px-5 py-1">
      {unsaved && (
        <Banner icon={TriangleAlert} tone="danger" message="Some changes are not saved yet.">
          <Button label="Retry" size="pill" onPress={() => fractals.flush()} />
        </Banner>
      )}
      {finding && (
        <Banner icon={TriangleAlert} message={alike > 0 ? `${finding} The same goes for ${alike} more.` : finding}>
          <IconButton icon={X} label="Dismiss" tone="muted" onPress={() => dismissFinding(finding)} />
        </Banner>
      )}
    </View>
  );
}
