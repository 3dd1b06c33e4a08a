import { useState, type ReactElement } from 'react';
import { ProfileSheet } from '@/components/profile/ProfileSheet';
import { DisplayChoices } from '@/components/settings/DisplayChoices';
import { EliminationSheet, StandardDrinkSheet } from '@/components/settings/EstimateSheets';
import { AboutSheet, SafetySheet } from '@/components/settings/InfoSheets';
import { regionName, RegionSheet } from '@/components/settings/RegionSheet';
import { WipeDialog } from '@/components/settings/WipeDialog';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScroll, ScreenTitle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TABS } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS, WIPE } from '@/constants/wording/settings';
import { useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { formatAmount } from '@/lib/format/numbers';

const OVERLAYS = {
  profile: ProfileSheet,
  standard: StandardDrinkSheet,
  elimination: EliminationSheet,
  region: RegionSheet,
  safety: SafetySheet,
  about: AboutSheet,
  wipe: WipeDialog,
};

type OverlayName = keyof typeof OVERLAYS;

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const format = useFormat();
  const [shown, setShown] = useState<OverlayName | null>(null);
  const Overlay = shown && OVERLAYS[shown];
  const opens = (name: OverlayName): { testID: string; onPress: () => void } => ({
    testID: `settings-${name}`,
    onPress: () => setShown(name),
  });

  return (
    <Screen>
      <ScreenScroll>
        <ScreenTitle icon="settings" title={TABS.Settings} />
        <Section onGround title={SETTINGS.estimate}>
          <Card>
            <Row
              {...opens('profile')}
              icon="person"
              title={SETTINGS.profile}
              caption={`${format.weight(profile.weightKg)} · ${PROFILE.sexes[profile.sex]}`}
            />
            <Row
              {...opens('standard')}
              divided
              icon="straighten"
              title={PROFILE.standardDrink}
              caption={formatAmount(profile.standardDrinkGrams, 'g')}
            />
            <Row
              {...opens('elimination')}
              divided
              icon="trending-down"
              title={SETTINGS.elimination}
              caption={SETTINGS.perHour(format.bac(profile.eliminationRatePctPerH))}
            />
          </Card>
        </Section>
        <Section onGround title={SETTINGS.display}>
          <Card>
            <Row
              {...opens('region')}
              icon="public"
              title={SETTINGS.region}
              caption={regionName(profile.region)}
            />
          </Card>
          <DisplayChoices />
        </Section>
        <Section onGround title={SETTINGS.app}>
          <Card>
            <Row {...opens('safety')} icon="shield" title={SETTINGS.safety} />
            <Row {...opens('about')} divided icon="info-outline" title={SETTINGS.about} />
            <Row
              {...opens('wipe')}
              divided
              icon="delete-outline"
              iconTone="danger"
              title={WIPE.action}
            />
          </Card>
        </Section>
      </ScreenScroll>
      {Overlay && <Overlay onClose={() => setShown(null)} />}
    </Screen>
  );
}
