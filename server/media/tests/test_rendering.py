from io import BytesIO

import av
import numpy as np
import pytest

from media.animation import VISEMES_BY_PHONEME, Pose, build_poses
from media.errors import RenderError
from media.frames import draw_frame
from media.layers import rasterize_layer
from media.rendering import render_media, render_speech
from media.services import describe_audio, describe_video
from media.voices import PhonemeTiming

VIDEO_REQUEST = describe_video("Are you my new manager?", "maya", "meetings")
MOUTH_BOX = (320, 275, 400, 335)
WALL_BOX = (0, 0, 150, 400)


def decode_frames(content):
    with av.open(BytesIO(content)) as container:
        return [frame.to_image() for frame in container.decode(video=0)]


def measure_difference(first_image, second_image, box):
    first, second = (np.asarray(image.crop(box), float) for image in (first_image, second_image))
    return np.abs(first - second).mean()


def test_audio_is_mono_aac(voice):
    content = render_media(describe_audio("Good morning.", "maya", "normal"))

    with av.open(BytesIO(content)) as container:
        (stream,) = container.streams
        assert (stream.cctx.name, stream.cctx.channels) == ("aac", 1)


def test_video_is_h264_with_aac(voice):
    with av.open(BytesIO(render_media(VIDEO_REQUEST))) as container:
        video, audio = container.streams.video[0], container.streams.audio[0]

        assert (video.cctx.name, audio.cctx.name) == ("h264", "aac")
        assert (video.cctx.width, video.cctx.height, video.cctx.pix_fmt) == (720, 540, "yuv420p")
        assert video.average_rate == 25


def test_video_and_audio_tracks_have_the_same_duration():
    with av.open(BytesIO(render_media(VIDEO_REQUEST))) as container:
        first, second = (float(stream.duration * stream.time_base) for stream in container.streams)

    assert first == pytest.approx(second, abs=0.04)


def test_video_index_precedes_media_data():
    content = render_media(VIDEO_REQUEST)

    assert content.index(b"moov") < content.index(b"mdat")


def test_video_shows_the_requested_backdrop():
    frame = decode_frames(render_media(VIDEO_REQUEST))[0]

    backdrop = rasterize_layer("backdrops/meetings").convert("RGB")
    assert measure_difference(frame, backdrop, WALL_BOX) < 5


def test_mouth_in_video_follows_the_phonemes():
    frames = decode_frames(render_media(VIDEO_REQUEST))
    poses = build_poses(render_speech(VIDEO_REQUEST).timings, len(frames) / 25)

    def find_nearest_viseme(frame, pose):
        def measure_distance(viseme):
            candidate = draw_frame("maya", "meetings", pose._replace(viseme=viseme))
            return measure_difference(frame, candidate, MOUTH_BOX)

        return min(["rest", "mbp", "aa", "oo"], key=measure_distance)

    pairs = {
        (pose.viseme, find_nearest_viseme(frame, pose))
        for frame, pose in zip(frames, poses, strict=False)
        if pose.viseme in {"rest", "mbp", "aa", "oo"}
    }
    assert pairs == {("rest", "rest"), ("mbp", "mbp"), ("aa", "aa"), ("oo", "oo")}


def test_unknown_backdrop_is_rejected():
    with pytest.raises(RenderError, match="backdrop='moon'"):
        render_media(describe_video("Hello.", "maya", "moon"))


def test_poses_follow_phoneme_timings():
    timings = [PhonemeTiming("pau", 0.04), PhonemeTiming("m", 0.12), PhonemeTiming("aa", 0.16)]

    visemes = [pose.viseme for pose in build_poses(timings, 0.2)]

    assert visemes == ["rest", "mbp", "mbp", "aa", "rest"]


def test_character_blinks():
    eyelids = [pose.eyelids for pose in build_poses([], 2)]

    assert eyelids[17:23] == ["open", "half", "closed", "closed", "half", "open"]


def test_head_sways_in_both_directions():
    angles = [pose.head_angle for pose in build_poses([], 4)]

    assert (min(angles), max(angles)) == (-1.2, 1.2)


def test_video_never_ends_during_a_blink():
    final_eyelids = {build_poses([], count / 25)[-1].eyelids for count in range(1, 200)}

    assert final_eyelids == {"open"}


@pytest.mark.parametrize("character", ["maya", "daniel"])
def test_each_viseme_has_its_own_drawing(character):
    poses = [
        Pose(viseme, "open", "neutral", 0) for viseme in {"rest", *VISEMES_BY_PHONEME.values()}
    ]

    assert len({draw_frame(character, "phone", pose).tobytes() for pose in poses}) == 9
