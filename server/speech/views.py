from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from config.serializers import parse_body, serialize_data
from config.throttling import HourlyThrottle
from speech import serializers
from speech.attempts import check_scoring_capacity, submit_attempt
from speech.models import Recording
from speech.practice import build_drill, find_weak_phonemes
from speech.services import get_recording_storage, save_recording
from speech.text.phonemes import PHONEMES


class RecordingListView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [HourlyThrottle]
    throttle_scope = "recording"

    def perform_authentication(self, request: Request) -> None:
        # Checked first, so that a refusal costs no query and none of the learner's hourly limit.
        check_scoring_capacity(is_uploaded=False)
        super().perform_authentication(request)

    @extend_schema(
        operation_id="uploadRecording",
        request=serializers.RecordingUploadSerializer,
        responses=serializers.RecordingSerializer,
    )
    def post(self, request: Request) -> Response:
        upload = parse_body(serializers.RecordingUploadSerializer, request)
        audio = upload["audio"]
        recording = save_recording(
            user_id=get_user(request).id,
            upload_id=upload["id"],
            data=audio.read(),
            content_type=audio.content_type,
        )
        return Response(serialize_data(serializers.RecordingSerializer, recording))


class RecordingView(APIView):
    @extend_schema(operation_id="getRecording", responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, audio_key: UUID) -> HttpResponse:
        recording = get_object_or_404(Recording, user=get_user(request), audio_key=audio_key)
        with get_recording_storage().open(recording.file_name) as file:
            headers = {"Cache-Control": "private, no-store"}
            return HttpResponse(file.read(), content_type=recording.content_type, headers=headers)


class AttemptListView(APIView):
    @extend_schema(
        operation_id="submitAttempt",
        request=serializers.AttemptSubmissionSerializer,
        responses=serializers.AttemptSerializer,
    )
    def post(self, request: Request) -> Response:
        submission = parse_body(serializers.AttemptSubmissionSerializer, request)
        attempt = submit_attempt(user_id=get_user(request).id, **submission)
        return Response(serialize_data(serializers.AttemptSerializer, attempt))


class WeakPhonemeListView(APIView):
    @extend_schema(
        operation_id="listWeakPhonemes", responses=serializers.WeakPhonemeSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        phonemes = find_weak_phonemes(user_id=get_user(request).id)
        return Response(serialize_data(serializers.WeakPhonemeSerializer, phonemes))


class DrillView(APIView):
    @extend_schema(operation_id="getDrill", responses=serializers.DrillItemSerializer(many=True))
    def get(self, request: Request, phoneme: str) -> Response:
        if phoneme not in PHONEMES:
            raise NotFound("phoneme must be an ARPAbet symbol without a stress digit.")
        items = build_drill(user_id=get_user(request).id, phoneme=phoneme)
        return Response(serialize_data(serializers.DrillItemSerializer, items))
