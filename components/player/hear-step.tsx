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

const SPEEDS = ['normal', 'slow'] as const;

export function HearStep({ run, exercise: { step }, onComplete }: ExerciseProps<HearExercise>): ReactNode {
  const { t } = useTranslation();
  const { activeKey, play } = usePlayback();
  const sceneHeight = Math.min(250, useWindowDimensions().height * 0.26);
  const unitId = useMissionOf(run.contentId)?.unitId;
  // A new object replays the clip, even at the same speed.
  const [request, setRequest] = useState<{ speed: (typeof SPEEDS)[number] }>({ speed: 'normal' });
  const [isHeard, setIsHeard] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const url = request.speed === 'slow' ? step.slowAudioUrl : step.audioUrl;

  useEffect(() => {
    void play({ url }, { isQuiet: true }).then((result) => {
      setHasFailed(result === 'failed');
      if (result === 'finished') setIsHeard(true);
    });
  }, [play, url, request]);

  const isRetryOffered = hasFailed && !activeKey;
  const footer =
    isRetryOffered && !isHeard ? (
      <Button icon="refresh" label={t('common.tryAgain')} onPress={() => setRequest({ ...request })} />
    ) : (
      <Button label={t('common.continue')} isDisabled={!isHeard} onPress={onComplete} />
    );
  return (
    <ScreenBody footer={footer}>
      <Text variant="heading">{t('lesson.hearTitle')}</Text>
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
                  onPress={() => setRequest({ speed })}
                />
              );
            })}
          </Row>
        </View>
      </Card>
      {isRetryOffered && <Notice icon="volume-off" tint="red" message={t('common.audioFailed')} />}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  text: { gap: SPACING.sm, padding: SPACING.lg },
  speeds: { marginTop: SPACING.xs },
});
