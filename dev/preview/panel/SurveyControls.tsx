import {useSyncExternalStore} from 'react';

import type {Simulator} from '../../standIns/Simulator';
import {Checkbox} from './Checkbox';

const SLIDERS = [
  {key: 'magneticHeadingDeg', label: 'Magnetic heading', max: 359},
  {key: 'tiltDeg', label: 'Tilt', max: 130},
] as const;

const CHECKBOXES = [
  {key: 'isCompassMissing', label: 'No compass sensor'},
  {key: 'isFieldDisturbed', label: 'Disturbed field'},
  {key: 'isScreenOff', label: 'Screen off (alerts become notifications)'},
] as const;

export function SurveyControls({simulator}: {simulator: Simulator}) {
  const {survey} = simulator;
  const state = useSyncExternalStore(survey.subscribe, survey.get);
  const notification = state.notifications.at(-1);
  return (
    <fieldset>
      <legend>Compass and alerts</legend>
      {SLIDERS.map(({key, label, max}) => (
        <label key={key}>
          <input
            type="range"
            max={max}
            value={state[key]}
            onChange={event =>
              survey.update({[key]: event.target.valueAsNumber})
            }
          />{' '}
          {label} {state[key]}°
        </label>
      ))}
      {CHECKBOXES.map(({key, label}) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={state[key]}
          onChange={isChecked => survey.update({[key]: isChecked})}
        />
      ))}
      <p>
        Last notification:{' '}
        {notification ? `${notification.title}. ${notification.body}` : 'none'}
      </p>
      <p>Forecast URL for the Weather screen: {location.origin}/weather</p>
    </fieldset>
  );
}
