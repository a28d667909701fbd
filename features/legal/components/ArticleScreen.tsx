import { Linking, View } from 'react-native';

import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { services } from '@/shared/services/registry';

import type { Article } from '../article';
import { childSafety } from '../texts/childSafety';
import { deletion } from '../texts/deletion';
import { privacy } from '../texts/privacy';
import { support } from '../texts/support';
import { terms } from '../texts/terms';
import { PublicLinks } from './PublicLinks';

const ARTICLES = { childSafety, deletion, privacy, support, terms };

export function ContactCard({ prompt, subject }: Article['contact']) {
  const { supportEmail } = services();
  const write = () =>
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast(`This device has no mail app. Write to ${supportEmail}.`),
    );

  return (
    <Card className="gap-3">
      <Text>{prompt}</Text>
      <Text variant="strong" selectable>
        {supportEmail}
      </Text>
      <Button variant="secondary" icon="mail-outline" label="Write to us" onPress={write} />
    </Card>
  );
}

export function ArticleScreen({ name }: { name: keyof typeof ARTICLES }) {
  const { title, lead, sections, contact } = ARTICLES[name];
  return (
    <Page title={title}>
      <Text selectable className="px-1 py-2 text-[19px] leading-[27px]">
        {lead}
      </Text>
      <View className="gap-3">
        {sections.map(({ heading, icon, paragraphs }) => (
          <Card key={heading} className="gap-3">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <Text variant="heading" className="flex-1">
                {heading}
              </Text>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <ContactCard {...contact} />
      </View>
      <PublicLinks replace />
    </Page>
  );
}
