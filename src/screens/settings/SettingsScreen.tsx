import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {ColumnsScreen} from '../../components/ColumnsScreen';
import {FormCard} from '../../components/FormCard';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {MAX_CONTENT_WIDTH} from '../../theme/layout';
import {DeleteAllRow} from '../backup/DeleteAllRow';
import {useAppNavigation} from '../routes';
import {PreferencesCard} from './PreferencesCard';
import {ThemeGallery} from './ThemeGallery';

export function SettingsScreen(): ReactElement {
  const {width} = useWindowDimensions();
  const {hasColumns} = useScreenLayout();
  return (
    <ColumnsScreen
      backdropColor="accent"
      header={<SettingsHeader />}
      first={<PreferencesCard />}
      second={
        <>
          <ThemeGallery maxWidth={hasColumns ? width / 2 : Math.min(width, MAX_CONTENT_WIDTH)} />
          <FormCard>
            <DeleteAllRow />
          </FormCard>
        </>
      }
    />
  );
}

function SettingsHeader(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title="Settings"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="information-outline"
          accessibilityLabel="About"
          onPress={() => navigation.navigate('About')}
        />
      }
    />
  );
}
