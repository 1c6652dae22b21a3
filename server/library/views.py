from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from content.listing import list_published
from content.views import ContentView, describe_reply, get_published
from library import models, serializers
from progress.limits import count_read


class ReadListView(ContentView):
    @describe_reply("listReads", serializers.ReadSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        serializer_class = serializers.ReadSummarySerializer
        return Response(list_published(models.Read, serializer_class, self.language, "summary"))


class ReadView(ContentView):
    @describe_reply("getRead", serializers.ReadSerializer())
    def get(self, request: Request, id: str) -> Response:
        """Counts toward the free monthly limit; past it, replies 403 `free_limit_reached`."""
        read = get_published(models.Read, id)
        count_read(user=get_user(request), read_id=read.id)
        return self.build_response(serializers.ReadSerializer, read.document)


class TemplateListView(ContentView):
    @describe_reply("listTemplates", serializers.TemplateSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        serializer_class = serializers.TemplateSummarySerializer
        return Response(list_published(models.Template, serializer_class, self.language, "summary"))


class TemplateView(ContentView):
    @describe_reply("getTemplate", serializers.TemplateSerializer())
    def get(self, request: Request, id: str) -> Response:
        template = get_published(models.Template, id)
        return self.build_response(serializers.TemplateSerializer, template.document)
