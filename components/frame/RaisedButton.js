import { StyleSheet, View } from 'react-native';

import { RADIUS, translucent } from '../../constants/theme.js';
import usePalette from '../../hooks/display/usePalette.js';
import useSignedInNavigate from '../../hooks/navigation/useSignedInNavigate.js';
import { openDialog } from '../../stores/feedback.js';
import { neighborhoodAtMapCenter } from '../../stores/mapView.js';
import { usePhaseStore } from '../../stores/phase.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';

const FORMS = {
  voting: { title: 'Vote', icon: 'thumbs-up', screen: 'VoteForm' },
  live: { title: 'Report', icon: 'add', screen: 'ReportForm' },
};

export default function RaisedButton() {
  const palette = usePalette();
  const navigate = useSignedInNavigate();
  const { phase, text, isKnown } = usePhaseStore();
  const form = FORMS[isKnown ? phase : 'live'];

  function handlePress() {
    if (form) {
      navigate(form.screen, { neighborhoodId: neighborhoodAtMapCenter()?.id });
    } else {
      const message = 'Neighbors vote through October, then report live on Halloween.';
      openDialog({ icon: 'hourglass', title: text.status, message });
    }
  }

  const colors = {
    backgroundColor: form ? palette.accent : palette.line,
    borderColor: palette.page,
    boxShadow: form ? `0 2px 18px ${translucent(palette.accent, 0.4)}` : undefined,
  };
  return (
    <Touchable
      label={form?.title ?? text.occasion}
      isDisabled={!isKnown}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={[styles.disc, colors]}>
        <Icon name={form?.icon ?? 'hourglass'} size={26} tone={form ? 'onAccent' : 'text'} />
      </View>
      <Type kind="tiny" allowFontScaling={false}>
        {form?.title ?? text.opensOn}
      </Type>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center' },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
});
