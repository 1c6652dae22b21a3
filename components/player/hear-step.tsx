import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useMissionOf } from '@/hooks/use-content';
import { usePlayback } from '@/hooks/use-playback';
import type { HearExercise } from '@/lib/lesson/exercises';

import type { ExerciseProps } from './exercise-props';
import { StepTitle } from './step-title';

const SPEEDS = ['normal', 'slow'] as const;
type Speed = (typeof SPEEDS)[number];

export function HearStep({ run, exercise: { step }, onComplete }: ExerciseProps<HearExercise>): ReactNode {
  const { t } = useTranslation();
  const { activeKey, play } = usePlayback();
  const sceneHeight = Math.min(250, useWindowDimensions().height * 0.26);
  const unitId = useMissionOf(run.contentId)?.unitId;
  // A new object replays the clip, even at the same speed.
  const [request, setRequest] = useState<{ speed: Speed }>({ speed: 'normal' });
  const [isHeard, setIsHeard] = useState(false);
  const [problem, setProblem] = useState<'audioSlow' | 'audioFailed'>();
  const url = request.speed === 'slow' ? step.slowAudioUrl : step.audioUrl;

  useEffect(() => {
    const onStallChange = (isStalled: boolean): void => setProblem(isStalled ? 'audioSlow' : undefined);
    void play({ url }, { isQuiet: true, onStallChange }).then((result) => {
      setProblem(result === 'failed' ? 'audioFailed' : undefined);
      if (result === 'finished') setIsHeard(true);
    });
  }, [play, url, request]);

  function playAtSpeed(speed: Speed): void {
    setProblem(undefined);
    setRequest({ speed });
  }

  const action =
    problem && !isHeard ? (
      <Button icon="refresh" label={t('common.tryAgain')} onPress={() => playAtSpeed(request.speed)} />
    ) : (
      <Button label={t('common.continue')} isDisabled={!isHeard} onPress={onComplete} />
    );
  const footer = (
    <>
      {problem && (
        <Notice
          icon="volume-off"
          tint={problem === 'audioSlow' ? 'yellow' : 'red'}
          message={t(`common.${problem}`)}
        />
      )}
      {action}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <StepTitle title={t('lesson.hearTitle')} />
      <Card style={styles.card}>
        <Scene height={sceneHeight} unitId={unitId} speakers={[step.speaker]} />
        <View style={styles.text}>
          <HighlightedText variant="sentence" text={step.prompt} highlights={step.highlights} />
          <Text tint="neutral">{step.translation}</Text>
          <Row isWrapping style={styles.speeds}>
            {SPEEDS.map((speed) => {
              const idleIcon = speed === 'slow' ? 'slow-motion-video' : 'volume-up';
              return (
                <Chip
                  key={speed}
                  icon={activeKey && speed === request.speed ? 'graphic-eq' : idleIcon}
                  label={t(`common.${speed}`)}
                  isSelected={speed === request.speed}
                  onPress={() => playAtSpeed(speed)}
                />
              );
            })}
          </Row>
        </View>
      </Card>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  text: { gap: SPACING.sm, padding: SPACING.lg },
  speeds: { marginTop: SPACING.xs },
});
