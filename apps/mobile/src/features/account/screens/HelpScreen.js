import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { useReferenceData } from '../../../api';
import { GroupLabel, ListRow, RowGroup, ScrollScreen, Stack, Text } from '../../../components/ui';
import { useContactSupport } from '../../../services/useContactSupport';
import { spacing, useTheme } from '../../../theme';

function listQuestions({ autoApprovalHours, rejectionHoldHours }) {
  return [
    {
      question: 'When am I paid for a task?',
      answer: `As soon as the advertiser approves your proof. If they don’t review it in ${autoApprovalHours} hours, it is approved for you.`,
    },
    {
      question: 'My proof was rejected unfairly',
      answer: `Open it in My tasks within ${rejectionHoldHours} hours. You can send a better proof once, or ask our staff to decide.`,
    },
    {
      question: 'I paid, but my balance hasn’t changed',
      answer:
        'Open Wallet and we’ll check with Paystack again. If the payment stays pending, email us the reference on its receipt. Don’t pay twice.',
    },
    {
      question: 'My withdrawal hasn’t arrived',
      answer:
        'Its receipt in Wallet shows the live status. Banks are sometimes slow. If the transfer fails, the money returns to your balance.',
    },
    {
      question: 'Do I need to be a member?',
      answer:
        'Only to submit tasks, post jobs and list your skills or business. Browsing, applying, selling, advertising and withdrawing need no membership.',
    },
    {
      question: 'How do I avoid scams?',
      answer:
        'Never pay to get a job, and never share a BVN, PIN or code. Inspect goods before you pay. Report anything odd from the ⋯ menu on the listing.',
    },
    {
      question: 'Someone else may be using my account',
      answer: 'In Settings, open Security and change your password. That signs out every other phone. Then email us.',
    },
  ];
}

function QuestionRow({ question, answer }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Chevron size={18} color={colors.muted} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="muted" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
          {answer}
        </Text>
      )}
    </>
  );
}

export function HelpScreen() {
  const { supportEmail, contactSupport } = useContactSupport();
  const questions = listQuestions(useReferenceData().campaigns);
  return (
    <ScrollScreen title="Help">
      <RowGroup>
        <ListRow
          icon={Mail}
          tint="green"
          title="Email support"
          subtitle={supportEmail}
          onPress={() => contactSupport('Help with Ojaiki')}
        />
      </RowGroup>
      <Stack gap="sm">
        <GroupLabel>Common questions</GroupLabel>
        <RowGroup>
          {questions.map((entry) => (
            <QuestionRow key={entry.question} {...entry} />
          ))}
        </RowGroup>
      </Stack>
    </ScrollScreen>
  );
}
