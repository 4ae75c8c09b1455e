import { useState } from 'react'

/** Tracks a viewer's page and its selected comment. `focusPoint` is the point that the viewer zooms to. */
export function usePinSelection(initialPageIndex = 0) {
  const [selection, setSelection] = useState({ pageIndex: initialPageIndex })
  return {
    ...selection,
    showPage: (pageIndex) => setSelection({ pageIndex }),
    selectPin: ({ id, pageIndex }) => setSelection({ pageIndex, commentId: id }),
    selectComment: ({ id, pageIndex, x, y }) =>
      setSelection({ pageIndex, commentId: id, focusPoint: { x, y } }),
  }
}
