// Help's topics in order, each with the pictures that its controls have in the Editor.
import { ACCIDENTAL_GLYPHS, ARTICULATION_GLYPHS, dynamicGlyphs, REST_GLYPHS } from '@shafu/notation/engrave';
import { ARTICULATIONS } from '@shafu/notation/model';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowRightToLineIcon,
  ChevronLeftIcon,
  ChevronsDownIcon,
  ChevronsUpDownIcon,
  ChevronsUpIcon,
  DeleteIcon,
  DownloadIcon,
  EllipsisIcon,
  HistoryIcon,
  ListMusicIcon,
  MusicIcon,
  PlayIcon,
  PlusIcon,
  Redo2Icon,
  RepeatIcon,
  SettingsIcon,
  TriangleAlertIcon,
  Undo2Icon,
} from '../../components/icons';
import type { help } from '../../strings/help';
import { curveFace, dotsFace, glyphFace, iconFace, type Face } from '../editor/panel/faces';
import { DURATION_GLYPHS } from '../editor/panel/LengthKeys';

export type Topic = keyof typeof help.topics;
export type HelpSection = keyof typeof help.sections;

export const FACES: Record<HelpSection, Partial<Record<Topic, readonly Face[]>>> = {
  entry: {
    pad: [iconFace(ChevronsUpDownIcon)],
    written: [glyphFace('gClef', 4.5)],
  },
  keys: {
    durations: Object.values(DURATION_GLYPHS).map((glyph) => glyphFace(glyph, 6)),
    dots: [dotsFace(1), dotsFace(2)],
    accidentals: ([-2, -1, 0, 1, 2] as const).map((alter) => glyphFace(ACCIDENTAL_GLYPHS[alter])),
    octave: [iconFace(ChevronsUpIcon), iconFace(ChevronsDownIcon)],
    rest: [glyphFace(REST_GLYPHS.quarter)],
    tie: [curveFace(0)],
    tuplet: [glyphFace('tuplet3', 11)],
    repeat: [iconFace(RepeatIcon)],
    play: [iconFace(PlayIcon)],
  },
  fixing: {
    select: [glyphFace('noteQuarterUp', 6)],
    delete: [iconFace(DeleteIcon)],
    step: [iconFace(ArrowLeftIcon), iconFace(ArrowRightIcon)],
    end: [iconFace(ArrowRightToLineIcon)],
    jump: [iconFace(ListMusicIcon)],
    short: [iconFace(TriangleAlertIcon)],
  },
  marks: {
    marks: [glyphFace(dynamicGlyphs('mf'))],
    slur: [curveFace(6)],
    articulations: [
      ...ARTICULATIONS.map((name) => glyphFace(ARTICULATION_GLYPHS[name], 13)),
      glyphFace('fermataAbove', 10),
    ],
    stems: [glyphFace('noteQuarterUp', 6), glyphFace('noteQuarterDown', 6)],
    dynamics: ['pp', 'p', 'mp', 'f', 'ff', 'sfz'].map((name) => glyphFace(dynamicGlyphs(name))),
  },
  toolbar: {
    back: [iconFace(ChevronLeftIcon)],
    history: [iconFace(Undo2Icon), iconFace(Redo2Icon)],
    instrument: [iconFace(MusicIcon)],
    songMenu: [iconFace(EllipsisIcon)],
  },
  measures: {
    measureSettings: [iconFace(SettingsIcon)],
    navigation: [glyphFace('repeatRight', 6), glyphFace('segno'), glyphFace('coda', 6)],
  },
  files: {
    draft: [iconFace(HistoryIcon)],
    library: [iconFace(PlusIcon)],
    export: [iconFace(DownloadIcon)],
  },
};
