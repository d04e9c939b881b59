// Reads what a package declares from its installed source, without running it: its native side is not here.
const fs = require('node:fs')
const path = require('node:path')
const { parseSync, traverse, types } = require('@babel/core')

const modules = path.join(__dirname, '../../node_modules')
const ENDINGS = ['', '.native', '.ios', '.android'].flatMap(platform => ['.ts', '.tsx', '.js'].map(extension => platform + extension))

const parse = (file, plugins) =>
  parseSync(fs.readFileSync(file, 'utf8'), { configFile: false, sourceType: 'unambiguous', parserOpts: { plugins, errorRecovery: true } })

/** Every file that `base` can mean on a phone. */
function filesAt (base) {
  const stem = base.replace(/\.[jt]sx?$/, '')
  const found = ENDINGS.map(ending => stem + ending).filter(fs.existsSync)
  return found.length > 0 ? found : ENDINGS.map(ending => path.join(stem, `index${ending}`)).filter(fs.existsSync)
}

function entriesOf (request) {
  const [, name, subpath] = request.match(/^((?:@[^/]+\/)?[^/]+)(.*)$/)
  const manifest = JSON.parse(fs.readFileSync(path.join(modules, name, 'package.json'), 'utf8'))
  let target = manifest.exports?.[`.${subpath}`] ?? (subpath || (manifest['react-native'] ?? manifest.main ?? 'index'))
  while (typeof target === 'object') target = target['react-native'] ?? target.import ?? target.default
  return filesAt(path.join(modules, name, target))
}

const known = new Map()

/** A file's `exported` values, the `members` that it declares or sets, and the files that it `passesOn` whole or `uses`. */
function readFile (file) {
  if (known.has(file)) return known.get(file)
  const facts = { exported: [], members: [], passesOn: [], uses: [] }
  const local = source => source?.value?.startsWith('.') ? filesAt(path.join(path.dirname(file), source.value)) : []
  const plugins = file.endsWith('.js') ? ['jsx', 'flow'] : file.endsWith('.tsx') ? ['jsx', 'typescript'] : ['typescript']

  types.traverseFast(parse(file, plugins), node => {
    facts.uses.push(...local(node.callee?.name === 'require' ? node.arguments[0] : node.source))
    if (node.key ?? node.id) facts.members.push((node.key ?? node.id).name)
    if (node.type === 'AssignmentExpression' && node.left.object?.name === 'exports') facts.exported.push(node.left.property.name)
    if (node.exportKind === 'type') return
    if (node.type === 'ExportAllDeclaration') facts.passesOn.push(...local(node.source))
    if (node.type === 'ExportDefaultDeclaration') facts.exported.push('default')
    if (node.type === 'ExportNamedDeclaration') {
      const { declaration, specifiers } = node
      facts.exported.push(
        ...specifiers.filter(({ exportKind }) => exportKind !== 'type').map(({ exported }) => exported.name),
        ...declaration?.id ? [declaration.id.name] : Object.keys(declaration ? types.getBindingIdentifiers(declaration) : {}))
    }
  })
  known.set(file, facts)
  return facts
}

function gather (request, edges, field) {
  const files = new Set(entriesOf(request))
  for (const file of files) for (const next of readFile(file)[edges]) files.add(next)
  return new Set([...files].flatMap(file => readFile(file)[field]))
}

const exportsOf = request => gather(request, 'passesOn', 'exported')

/** Every property, method and enum member that the package declares anywhere. */
const membersOf = request => gather(request, 'uses', 'members')

/** What one of our files takes from packages: `{ request, name, members }`, where members are the `a` and `b` of `name.a.b`. */
function importsOf (file) {
  const imports = []
  const chainFrom = ({ node, parentPath }) => parentPath.isMemberExpression({ object: node, computed: false })
    ? [parentPath.node.property.name, ...chainFrom(parentPath)]
    : []

  traverse(parse(file, ['jsx']), {
    'ImportSpecifier|ImportDefaultSpecifier|ImportNamespaceSpecifier' ({ node, parent, scope }) {
      const request = parent.source.value
      const chains = scope.getBinding(node.local.name).referencePaths.map(chainFrom)
      if (node.type === 'ImportNamespaceSpecifier') imports.push(...chains.map(([name, ...members]) => ({ request, name, members })))
      else imports.push({ request, name: node.imported?.name ?? 'default', members: chains.flat() })
    },
    ExportSpecifier ({ node, parent }) {
      if (parent.source) imports.push({ request: parent.source.value, name: node.local.name, members: [] })
    }
  })
  return imports
}

module.exports = { exportsOf, importsOf, membersOf }
