import Images from 'lucide-react-native/icons/images';
import { IconButton, StatusPill, Touchable } from '@/components';
import { navigation } from '../../navigation/routes';
import { useProgress } from '../store';

const openExports = (): void => navigation.navigate('Exports');

/** Leads to the exports. While a job runs, it shows how far that has come. */
export function ExportsButton() {
  const percent = useProgress((all) => {
    const shares = Object.values(all).map((progress) => progress?.share ?? 0);
    return shares.length > 0 ? Math.floor(100 * Math.max(...shares)) : undefined;
  });
  if (percent === undefined) return <IconButton icon={Images} label="Exports" onPress={openExports} />;
  return (
    <Touchable
      label="Exports"
      accessibilityHint={`Rendering, ${percent}% done`}
      className="min-h-11 min-w-11 justify-center"
      onPress={openExports}
    >
      <StatusPill label={`${percent}%`} tone="warning" />
    </Touchable>
  );
}
