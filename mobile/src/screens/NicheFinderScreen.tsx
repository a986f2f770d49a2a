import { AudienceStep, GoalStep } from '../components/tools/ChoiceSteps';
import { NicheResults } from '../components/tools/NicheResults';
import { SkillStep } from '../components/tools/SkillStep';
import type { NicheAnswers } from '../domain/tools/nicheQuestions';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { nicheAnswersChanged } from '../store/toolsSlice';

/** Each step is a route of its own, so the system's back gesture returns to the previous one. */
export function NicheFinderScreen({ navigation, route }: ScreenProps<'NicheFinder'>) {
  const dispatch = useAppDispatch();
  const answers = useAppSelector(state => state.tools.nicheAnswers);
  const { skill = '', skillArea, audience, goal } = answers;
  const stepProps = {
    answers,
    onChange: (changes: Partial<NicheAnswers>) => dispatch(nicheAnswersChanged(changes)),
  };

  switch (route.params?.step) {
    case undefined:
      return (
        <SkillStep
          {...stepProps}
          onContinue={() => navigation.navigate('NicheFinder', { step: 'audience' })}
        />
      );
    case 'audience':
      return (
        <AudienceStep
          {...stepProps}
          onContinue={() => navigation.navigate('NicheFinder', { step: 'goal' })}
        />
      );
    case 'goal':
      return (
        <GoalStep
          {...stepProps}
          onContinue={() => navigation.navigate('NicheFinder', { step: 'results' })}
        />
      );
    case 'results':
      return (
        skillArea &&
        audience &&
        goal && <NicheResults answers={{ skill, skillArea, audience, goal }} />
      );
  }
}
