import { useMemo } from 'react';
import { drawChild } from '@/dev/sample-class/draw-child';
import { toDataUri } from '@/dev/sample-class/draw-photo';
import { LOOKS, type Look } from '@/dev/sample-class/looks';
import { box, lighter, place, toSvg } from '@/dev/sample-class/svg';

const MAX_GROUP_SIZE = 6;
/** In a head's own units (looks.ts). */
const PORTRAIT_SIZE = 320;

interface Props {
    selectedNames: string[];
    onChange(selectedNames: string[]): void;
}

export function ChildPicker({ selectedNames, onChange }: Props) {
    return (
        <div className="panel-children">
            {LOOKS.map((look) => {
                const isSelected = selectedNames.includes(look.name);
                const otherNames = selectedNames.filter((name) => name !== look.name);
                return (
                    <button
                        key={look.name}
                        type="button"
                        aria-pressed={isSelected}
                        disabled={otherNames.length >= MAX_GROUP_SIZE}
                        onClick={() =>
                            onChange(isSelected ? otherNames : [...otherNames, look.name])
                        }
                    >
                        <Portrait look={look} />
                        {look.name}
                    </button>
                );
            })}
        </div>
    );
}

function Portrait({ look }: { look: Look }) {
    const uri = useMemo(() => toDataUri({ svg: drawPortrait(look) }), [look]);
    return <img src={uri} alt="" />;
}

function drawPortrait(look: Look): string {
    const { body } = drawChild(look, { smile: 0.5, gaze: 0, tilt: 0, isStanding: false });
    return toSvg(PORTRAIT_SIZE, PORTRAIT_SIZE, [
        box(0, 0, PORTRAIT_SIZE, PORTRAIT_SIZE, lighter(look.outfit.colour, 0.65)),
        place({ x: PORTRAIT_SIZE / 2, y: PORTRAIT_SIZE / 2 }, body),
    ]);
}
