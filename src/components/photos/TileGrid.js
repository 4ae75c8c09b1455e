import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

const HALF_GAP = 3

/** Lays out `children` as equal tiles that fill the width. */
export default function TileGrid({ columnCount, aspectRatio = 1, children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={[styles.cell, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}>
          <View style={{ aspectRatio }}>{tile}</View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
})
