import Award from 'lucide-react-native/icons/award';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AUDIENCES, GOALS } from '../../domain/tools/nicheQuestions';
import { AnswerTile } from './AnswerTile';
import { QuestionLayout, type StepProps } from './QuestionLayout';

const AUDIENCE_ICONS = {
  locals: MapPin,
  beginners: Sprout,
  enthusiasts: Heart,
  families: Users,
  businesses: Briefcase,
};

const GOAL_ICONS = {
  sales: ShoppingBag,
  bookings: CalendarCheck,
  followers: TrendingUp,
  authority: Award,
  community: MessagesSquare,
};

export function AudienceStep({ answers, onChange, onContinue }: StepProps) {
  const { t } = useTranslation();
  return (
    <QuestionLayout
      question="audience"
      canContinue={answers.audience !== undefined}
      onContinue={onContinue}
    >
      {AUDIENCES.map(audience => (
        <AnswerTile
          key={audience}
          icon={AUDIENCE_ICONS[audience]}
          label={t(`tools.nicheFinder.audience.${audience}.label`)}
          description={t(`tools.nicheFinder.audience.${audience}.description`)}
          isSelected={audience === answers.audience}
          onPress={() => onChange({ audience })}
        />
      ))}
    </QuestionLayout>
  );
}

export function GoalStep({ answers, onChange, onContinue }: StepProps) {
  const { t } = useTranslation();
  return (
    <QuestionLayout
      question="goal"
      canContinue={answers.goal !== undefined}
      onContinue={onContinue}
    >
      {GOALS.map(goal => (
        <AnswerTile
          key={goal}
          icon={GOAL_ICONS[goal]}
          label={t(`tools.nicheFinder.goal.${goal}.label`)}
          description={t(`tools.nicheFinder.goal.${goal}.description`)}
          isSelected={goal === answers.goal}
          onPress={() => onChange({ goal })}
        />
      ))}
    </QuestionLayout>
  );
}
