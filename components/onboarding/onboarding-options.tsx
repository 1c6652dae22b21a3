import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Scene } from '@/components/ui/artwork';
import { IconTile, RadioIcon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-app-context';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Course } from '@/lib/api/types';
import { type InterfaceLanguage, LANGUAGES } from '@/lib/languages';
import { listMissions } from '@/lib/progress/unlocking';

const REMINDER_PRESETS = [
  { time: '08:00', labelKey: 'reminder.morning', icon: 'wb-twilight', tint: 'yellow' },
  { time: '12:30', labelKey: 'reminder.midday', icon: 'lunch-dining', tint: 'green' },
  { time: '20:00', labelKey: 'reminder.evening', icon: 'bedtime', tint: 'violet' },
] as const;
const INITIAL_CUSTOM_TIME = '18:00';

interface OptionsProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function LanguageOptions<Language extends InterfaceLanguage>({
  languages,
  value,
  onChange,
}: OptionsProps<Language> & { languages: readonly Language[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {languages.map((language) => {
        const { nativeName } = LANGUAGES[language];
        const name = t(`languages.${language as InterfaceLanguage}`);
        return (
          <ListRow
            key={language}
            title={nativeName}
            subtitle={name === nativeName ? undefined : name}
            isChecked={language === value}
            onPress={() => onChange(language)}
          />
        );
      })}
    </ListGroup>
  );
}

export function CourseOptions({
  courses,
  value,
  onChange,
}: OptionsProps<string> & { courses: Course[] }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const styles = useStyles();
  return courses.map((course, index) => (
    <Touchable
      key={course.id}
      role="radio"
      aria-checked={course.id === value}
      onPress={() => onChange(course.id)}
      style={[styles.course, course.id === value && styles.chosenCourse]}
    >
      <Scene height={110} unitId={course.units[0]?.id} speakers={[index % 2 === 0 ? 'maya' : 'daniel']} />
      <Row style={styles.courseBody}>
        <Fill style={styles.courseText}>
          <Text variant="overline" tint="accent">
            {course.level} · {t('course.missionCount', { count: listMissions(course).length })}
          </Text>
          <Text variant="label">{getTitle(course.title)}</Text>
          <Text variant="detail" tint="neutral">
            {getTitle(course.description)}
          </Text>
        </Fill>
        <RadioIcon isChecked={course.id === value} />
      </Row>
    </Touchable>
  ));
}

export function ReminderOptions({ value, onChange }: OptionsProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { TimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const customTime = value && !REMINDER_PRESETS.some(({ time }) => time === value) ? value : undefined;

  function chooseTime(time: string | null): void {
    setIsPicking(false);
    onChange(time);
  }

  return (
    <>
      <ListGroup>
        {REMINDER_PRESETS.map(({ time, labelKey, icon, tint }) => (
          <ListRow
            key={time}
            leading={<IconTile name={icon} tint={tint} size={36} />}
            title={t(labelKey)}
            value={formatTime(time)}
            isChecked={value === time}
            onPress={() => chooseTime(time)}
          />
        ))}
        <ListRow
          leading={<IconTile name="schedule" tint="blue" size={36} />}
          title={t('reminder.custom')}
          value={customTime && formatTime(customTime)}
          isChecked={customTime !== undefined}
          onPress={() => {
            onChange(customTime ?? INITIAL_CUSTOM_TIME);
            setIsPicking(true);
          }}
        />
        <ListRow
          leading={<IconTile name="notifications-off" tint="neutral" size={36} />}
          title={t('reminder.none')}
          isChecked={value === null}
          onPress={() => chooseTime(null)}
        />
      </ListGroup>
      {isPicking && value && (
        <TimePicker time={value} onChange={onChange} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  course: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  chosenCourse: { borderColor: COLORS.primary },
  courseBody: { padding: SPACING.md },
  courseText: { gap: 2 },
}));
