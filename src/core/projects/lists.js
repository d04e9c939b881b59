/** Edits the item with this id, if there is one. An edit that changes nothing gives the same list back. */
export function updateById (list, id, edit) {
  const index = list.findIndex(item => item.id === id)
  return index < 0 ? list : list.update(index, edit)
}
