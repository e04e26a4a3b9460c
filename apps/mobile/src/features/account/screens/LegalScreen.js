import { DetailScreen, Section, Text } from '../../../components/ui';
import { formatLongDate } from '../../../utils/dates';
import { useLegalDocumentQuery } from '../queries';

const TITLES = { terms: 'Terms of use', privacy: 'Privacy notice' };

export function LegalScreen({ route }) {
  const documentName = route.params.document;
  return (
    <DetailScreen title={TITLES[documentName]} query={useLegalDocumentQuery(documentName)}>
      {({ version, summary, sections }) => (
        <>
          <Text variant="small" color="muted">{`Last updated ${formatLongDate(version)}`}</Text>
          <Text weight="medium">{summary}</Text>
          {sections.map(({ heading, paragraphs }) => (
            <Section key={heading} title={heading}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Section>
          ))}
        </>
      )}
    </DetailScreen>
  );
}
