- id: natal-mahogany
  commonName: Natal Mahogany
  scientificName: Trichilia emetica
  afrikaansName: Rooiessenhout
  otherNames: [Woodland Mahogany]
  category: plant
  family: Meliaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, red, grey, brown]
  habitats: [riverine, camp, woodland]
  similarSpecies: [cape-ash, sausage-tree, pod-mahogany]
  warning: >-
    The black coat of the brightly coloured seeds is poisonous. Keep fallen seeds away from
    children.
  feeding: >-
    Hornbills, barbets, monkeys and baboons swallow the oily seeds, and sunbirds visit the flowers.
  behaviour: >-
    Evergreen, with sweet-smelling greenish flowers in spring. Velvety capsules split in summer,
    showing black seeds nearly wrapped in scarlet, like dolls' eyes.
  habitat: >-
    Riverine woodland on deep, moist soil.
  conservation: >-
    Secure, and one of the trees most often planted for shade in the park.
  fieldNotes: >-
    Its very dense, dark, rounded crown casts the deepest shade in the Lowveld. The glossy leaflets
    are blunt and hairy beneath, where Cape ash has pointed ones. The easiest places to study it are
    the camps, including Skukuza, Lower Sabie and Letaba.

- id: cape-ash
  commonName: Cape Ash
  scientificName: Ekebergia capensis
  afrikaansName: Essenhout
  otherNames: [Dogplum]
  category: plant
  family: Meliaceae
  iucn: LC
  sizeClass: xl
  colours: [green, grey, red]
  habitats: [riverine]
  similarSpecies: [natal-mahogany, marula]
  feeding: >-
    Turacos, hornbills and bulbuls eat the berries, and bushbuck and nyala pick up the windfalls.
  behaviour: >-
    Nearly evergreen, with loose sprays of small whitish flowers in spring. Female trees carry
    cherry-sized red fruit in summer. Old trunks may become fluted or buttressed.
  habitat: >-
    Moist forest strips along perennial rivers.
  conservation: >-
    Uncommon here, but secure in forests from the Cape to Ethiopia.
  fieldNotes: >-
    A big shade tree with drooping leaves of tapering, shiny leaflets, and twigs marked by old leaf
    scars. The crown is lighter and looser than a Natal mahogany's. Well-wooded river banks in the
    wetter south offer the best chance.

- id: mountain-mahogany
  commonName: Mountain Mahogany
  scientificName: Entandrophragma caudatum
  afrikaansName: Bergmahonie
  otherNames: [Wooden Banana]
  category: plant
  family: Meliaceae
  sizeClass: xl
  colours: [green, grey, brown, tan]
  habitats: [rocky, woodland]
  similarSpecies: [pod-mahogany, white-seringa]
  feeding: >-
    Elephants take the bark and branches; the dry, winged seeds offer little to fruit-eaters.
  behaviour: >-
    Deciduous, with small greenish flowers in early summer. The seeds spin away on the wind when the
    capsules open.
  habitat: >-
    Sandstone ridges and deep sand in hot, dry woodland.
  conservation: >-
    Naturally sparse in South Africa, where it reaches only the northern and eastern margins.
  fieldNotes: >-
    Club-shaped woody fruits peel back in five strips, exactly like a banana. Each leaflet ends in a
    long, thin tail, unlike pod mahogany's, and the grey bark flakes to leave buff patches. Search
    the ridges between Punda Maria and Pafuri; a few also grow in the Lebombos.

- id: white-seringa
  commonName: White Seringa
  scientificName: Kirkia acuminata
  afrikaansName: Witsering
  otherNames: [White Syringa, White Kirkia]
  category: plant
  family: Kirkiaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey, yellow, orange]
  habitats: [rocky, woodland, mopane]
  similarSpecies: [mountain-seringa, marula, wild-seringa]
  feeding: >-
    Elephants and antelope browse it, and in drought animals dig for its water-storing roots.
  behaviour: >-
    Sprays of small, greenish-cream flowers open from October to December. In autumn the leaves
    blaze gold and scarlet.
  habitat: >-
    Rocky ridges and well-drained slopes in hot, dry country.
  conservation: >-
    Drought-hardy and unthreatened, though elephants fell trees on accessible slopes.
  fieldNotes: >-
    A straight, pale trunk holds a spreading crown with long leaves bunched at the twig ends.
    Narrow, finely toothed leaflets and small, dry, four-part capsules separate it from marula. It
    is a feature of hills from the Olifants River northwards.

- id: mountain-seringa
  commonName: Mountain Seringa
  scientificName: Kirkia wilmsii
  afrikaansName: Bergsering
  otherNames: [Mountain Syringa, Mountain Kirkia, Wild Pepper Tree]
  category: plant
  family: Kirkiaceae
  sizeClass: l
  colours: [green, grey, red, yellow, orange]
  habitats: [rocky]
  similarSpecies: [white-seringa, weeping-wattle]
  feeding: >-
    Kudu and other hillside browsers take some foliage, and small insects pollinate the flowers.
  behaviour: >-
    Greenish-yellow flower sprays come with the spring leaves. Swollen roots store water through the
    leafless winter. Its small, dry fruits split into four segments.
  habitat: >-
    Granite slopes and boulder-strewn hilltops.
  conservation: >-
    Endemic to north-eastern South Africa, where it is locally plentiful.
  fieldNotes: >-
    Often several-trunked, with smooth grey bark and tufts of feathery leaves whose leaflets are
    much tinier than a white seringa's. It is easiest to pick out in April and May, when it colours
    the hills around Berg-en-Dal and Malelane red.
