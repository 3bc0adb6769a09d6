import { Footnote } from '@/components/ui/Footnote';
import { SharingCases } from '@/components/settings/SharingCases';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { MAP_CREDITS } from '@/constants/map';

export function HowSharingWorksScreen() {
  return (
    <Screen title="How sharing works">
      <SectionLabel>Your location is shared only when</SectionLabel>
      <SharingCases />
      <SectionLabel>You stay in control</SectionLabel>
      <ListCard>
        <ListRow
          icon="bulb"
          tone="sharing"
          title="You always see it"
          subtitle="An amber banner shows each share, and Activity keeps the list."
        />
        <ListRow
          icon="people"
          tone="accent"
          title="Everyone is equal"
          subtitle="All members have the same tools and see the same pins, newcomers too."
        />
        <ListRow
          icon="arrow-undo"
          tone="accent"
          title="You can take it back"
          subtitle="Remove your pins from every map in Activity, or leave a group."
        />
        <ListRow
          icon="calendar"
          tone="accent"
          title="Locations are erased after 30 days"
          subtitle="Except your current pin in each group, and an SOS that is still on."
        />
      </ListCard>
      <Footnote>Porchlight alerts your groups. It doesn’t contact emergency services.</Footnote>
      <SectionLabel>Map credits</SectionLabel>
      <Footnote>{MAP_CREDITS}</Footnote>
    </Screen>
  );
}
