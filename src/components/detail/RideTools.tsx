import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useRideChange } from '../../hooks/useRideChange';
import type { RideWithRuns } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { WriteFailure } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { DeletePrompt } from './DeletePrompt';
import { DetailBar } from './DetailBar';
import { RenamePrompt } from './RenamePrompt';

export function RideTools(found: RideWithRuns): ReactElement {
  const { ride } = found;
  const { t } = useWording();
  const [prompt, setPrompt] = useState<'rename' | 'delete' | null>(null);
  const starring = useRideChange(({ storage }, starred: boolean) => storage.rides.setFavorite(ride.id, starred));
  // The star answers the tap at once, and goes back if the write fails.
  const favorite = starring.isError ? ride.favorite : (starring.variables ?? ride.favorite);
  return (
    <>
      <DetailBar>
        <IconButton
          label={t(favorite ? 'detail.unfavorite' : 'detail.favorite')}
          icon={favorite ? 'star' : 'star-outline'}
          color={favorite ? 'best' : 'ink'}
          onPress={() => starring.mutate(!favorite)}
        />
        <IconButton label={t('detail.rename')} icon="pencil-outline" onPress={() => setPrompt('rename')} />
        <IconButton
          label={t('detail.delete')}
          icon="trash-can-outline"
          color="danger"
          onPress={() => setPrompt('delete')}
        />
      </DetailBar>
      {starring.isError && (
        <View style={styles.failure}>
          <WriteFailure />
        </View>
      )}
      {prompt === 'rename' && <RenamePrompt ride={ride} onClose={() => setPrompt(null)} />}
      {prompt === 'delete' && <DeletePrompt {...found} onClose={() => setPrompt(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
