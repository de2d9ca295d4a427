import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import type { Option } from '../../../components/option';
import { OptionSheet } from '../../../components/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { setFirstServingTeam, undoPoint } from '../../../domain/scoring/matchLog';
import { TEAMS, type Team } from '../../../domain/scoring/types';
import { TEAM_LABELS } from '../../../format/matchLabels';
import type { OpenMatch } from '../../../hooks/useLiveMatch';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { updateSettings, useSettings } from '../../../stores/settings';
import { useStores } from '../../../stores/StoresContext';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { useLiveScoreExits } from './useLiveScoreExits';

export function LiveScoreFooter(openMatch: OpenMatch): ReactNode {
  const { match, log, score } = openMatch;
  const { liveMatch } = useStores();
  const exits = useLiveScoreExits(match.id);

  return (
    <Row align="stretch" style={styles.footer}>
      <FirstServeButton {...openMatch} />
      <Button
        variant="neutral"
        icon="arrow-undo"
        label="Undo"
        isDisabled={log.points.length === 0}
        onPress={() => liveMatch.editLog(undoPoint)}
        style={styles.wideButton}
      />
      {score.matchWinner ? (
        <Button label="See Summary" onPress={exits.openSummary} style={styles.wideButton} />
      ) : (
        <ShotTagsToggle />
      )}
    </Row>
  );
}

function FirstServeButton({ match, log }: OpenMatch): ReactNode {
  const { liveMatch } = useStores();
  const names = useTeamNames(match);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options: Option<Team | null>[] = [
    ...TEAMS.map((team) => ({ value: team, label: TEAM_LABELS[team], description: names[team] })),
    { value: null, label: 'Not sure', description: 'This match gets no serve stats' },
  ];

  return (
    <>
      <CaptionedIconButton
        icon="tennisball-outline"
        caption="Serve"
        accessibilityLabel="Change First Serve"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Who Served First?"
          options={options}
          value={log.firstServingTeam}
          onChange={(team) => liveMatch.editLog((current) => setFirstServingTeam(current, team))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ShotTagsToggle(): ReactNode {
  const stores = useStores();
  const { isShotRowVisible } = useSettings();

  return (
    <CaptionedIconButton
      icon={isShotRowVisible ? 'eye-off-outline' : 'pricetags-outline'}
      caption="Tags"
      accessibilityLabel={isShotRowVisible ? 'Hide Shot Tags' : 'Show Shot Tags'}
      onPress={() => updateSettings(stores, { isShotRowVisible: !isShotRowVisible })}
    />
  );
}

type CaptionedIconButtonProps = {
  icon: IconName;
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
};

function CaptionedIconButton(props: CaptionedIconButtonProps): ReactNode {
  const { icon, caption, accessibilityLabel, onPress } = props;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} size={22} color="secondaryText" />
      <AppText variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The height of a primary button, so that See Summary does not resize the point buttons.
  footer: { minHeight: 52 },
  wideButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  iconButton: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
