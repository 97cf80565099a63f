import { useStore } from 'zustand';
import type { Handle } from '@/dev/handle';
import type { Switches } from '@/dev/switches';

type BooleanSwitch = [name: Exclude<keyof Switches, 'cameraPermission'>, label: string];

const COMMON_SWITCHES: BooleanSwitch[] = [
    ['exportDenied', 'Export denied'],
    ['offline', 'Offline'],
    ['lowStorage', 'Low storage'],
    ['fullStorage', 'Full storage'],
    ['heldSideways', 'Held sideways'],
];

const RARE_SWITCHES: BooleanSwitch[] = [
    ['noCamera', 'No camera'],
    ['cameraInUse', 'Camera in use'],
    ['cameraFails', 'Captures fail'],
    ['cameraHangs', 'Captures hang'],
    ['exportSlow', 'Slow export'],
    ['shareCancelled', 'Share cancelled'],
    ['modelsFail', 'Face models fail'],
];

export function SwitchList({ phone }: { phone: Handle }) {
    const switches = useStore(phone.switches);

    const renderSwitch = ([name, label]: BooleanSwitch) => (
        <Checkbox
            key={name}
            label={label}
            isChecked={switches[name]}
            onChange={(isChecked) => phone.switches.setState({ [name]: isChecked })}
        />
    );

    return (
        <div>
            <div className="panel-switches">
                <Checkbox
                    label="Camera denied"
                    isChecked={switches.cameraPermission === 'denied'}
                    onChange={(isChecked) =>
                        phone.switches.setState({
                            cameraPermission: isChecked ? 'denied' : 'granted',
                        })
                    }
                />
                {COMMON_SWITCHES.map(renderSwitch)}
            </div>
            <details>
                <summary>
                    Rarer faults{' '}
                    <span>{RARE_SWITCHES.filter(([name]) => switches[name]).length} on</span>
                </summary>
                <div className="panel-switches">{RARE_SWITCHES.map(renderSwitch)}</div>
            </details>
        </div>
    );
}

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
    return (
        <label>
            <input
                type="checkbox"
                checked={isChecked}
                onChange={({ target }) => onChange(target.checked)}
            />
            {label}
        </label>
    );
}
