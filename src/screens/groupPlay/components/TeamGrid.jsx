import { useState } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { useApp } from '../../../context/AppContext';
import { updateTeam } from '../../../domain/teams';
import { TeamAnswerSheet } from './TeamAnswerSheet';

/**
 * Lays out a `TeamComponent` of the named `size` for each team of the editor's game. Its
 * `onSelect(index)` opens the team's answer. Its props are stable while another team is edited.
 */
export function TeamGrid({ editor, columnCount, TeamComponent, size }) {
  const { teams } = editor.value;
  const { habitsById } = useApp().content;
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedTeam = teams[selectedIndex];

  return (
    <View>
      <Grid columnCount={columnCount}>
        {teams.map((team, index) => (
          <TeamComponent
            key={team.habitId}
            index={index}
            team={team}
            habit={habitsById[team.habitId]}
            size={size}
            onSelect={setSelectedIndex}
          />
        ))}
      </Grid>
      {selectedTeam && (
        <TeamAnswerSheet
          team={selectedTeam}
          onChangeAnswer={answer =>
            editor.updateValue({ teams: updateTeam(teams, selectedIndex, { answer }) })
          }
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}
