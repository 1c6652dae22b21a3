"""The reads of a learner's rows that each sync makes. All take the argument `user_id`."""

from django.db.models import Count, F, Func, Max, OuterRef, Q, Subquery, TextField, Value
from django.db.models.functions import Coalesce, NullIf

from config.compiled_query import CompiledQuery, build_parameter
from library.models import GlossaryEntry
from progress import models
from progress.expressions import IsoInstant
from progress.snapshot_rows import (
    BadgeRow,
    DraftRow,
    KnowledgeRow,
    LessonRow,
    NotebookRow,
    ReadRow,
    RoleplayRow,
)

IS_OWNED = Q(user=build_parameter("user_id"))

PROFILE = CompiledQuery(models.Profile.objects.filter(IS_OWNED))
GAMIFICATION = CompiledQuery(models.Gamification.objects.filter(IS_OWNED))
LESSONS = CompiledQuery(
    models.LessonProgress.objects.filter(IS_OWNED)
    .order_by("lesson_id")
    .values_list(*LessonRow._fields)
)
DONE_ROLEPLAYS = CompiledQuery(
    models.RoleplayProgress.objects.filter(IS_OWNED, completed_at__isnull=False)
    .annotate(completed_at_text=IsoInstant("completed_at"))
    .order_by("roleplay_id")
    .values_list(*RoleplayRow._fields)
)
KNOWLEDGE = CompiledQuery(
    models.KnowledgeItem.objects.filter(IS_OWNED)
    .annotate(
        is_learned=Q(learned_at__isnull=False),
        due_at_text=IsoInstant("due_at"),
        last_seen_text=IsoInstant("last_seen"),
    )
    .order_by("concept_id")
    .values_list(*KnowledgeRow._fields)
)
DRAFTS = CompiledQuery(
    models.TemplateDraft.objects.filter(IS_OWNED)
    .annotate(updated_at_text=IsoInstant("updated_at"))
    .order_by("template_id")
    .values_list(*DraftRow._fields)
)
READS = CompiledQuery(
    models.ReadProgress.objects.filter(IS_OWNED)
    .annotate(opened_at_text=IsoInstant("opened_at"))
    .order_by("read_id")
    .values_list(*ReadRow._fields)
)
BADGES = CompiledQuery(
    models.UserBadge.objects.filter(IS_OWNED)
    .annotate(earned_at_text=IsoInstant("earned_at"))
    .order_by("earned_at", "badge_id")
    .values_list(*BadgeRow._fields)
)
ACTIVITY_SINCE = CompiledQuery(
    models.ActiveDay.objects.filter(IS_OWNED, date__gte=build_parameter("start_date"))
    .order_by("date")
    .values_list("date", "count")
)
ACTIVITY_TOTALS = CompiledQuery(
    models.ActiveDay.objects.filter(IS_OWNED)
    .values("user")
    .annotate(best_streak=Max("streak_length"), day_count=Count("date"))
    .values_list("best_streak", "day_count")
)
COUNTED_READS_SINCE = CompiledQuery(
    models.CountedRead.objects.filter(IS_OWNED, counted_at__gt=build_parameter("start"))
    .order_by("counted_at")
    .values_list("read_id", "counted_at", "timezone")
)

EVER_SAVED_WORDS = CompiledQuery(
    models.NotebookEntry.objects.filter(IS_OWNED, saved_version__gt="").values_list("glossary_id")
)
GLOSSARY_ENTRY = GlossaryEntry.objects.filter(id=OuterRef("glossary_id")).annotate(
    local_meaning=Func(
        F("meanings"),
        build_parameter("language"),
        function="jsonb_extract_path_text",
        output_field=TextField(),
    )
)
NOTEBOOK = CompiledQuery(
    models.NotebookEntry.objects.filter(IS_OWNED, saved_version__gt=F("deleted_version"))
    .annotate(
        local_meaning=Coalesce(Subquery(GLOSSARY_ENTRY.values("local_meaning")), "meaning"),
        audio_url=NullIf(
            Subquery(GLOSSARY_ENTRY.values("audio_url")), Value(""), output_field=TextField()
        ),
        created_at_text=IsoInstant("created_at"),
    )
    .order_by("-saved_version")
    .values_list(*NotebookRow._fields)
)
