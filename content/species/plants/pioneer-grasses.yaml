- id: natal-red-top
  commonName: Natal Red Top
  scientificName: Melinis repens
  afrikaansName: Natal-rooipluim
  otherNames: [Natal Grass, Ruby Grass]
  scientificSynonyms: [Rhynchelytrum repens]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [pink, red, white, green]
  habitats: [grassland, woodland, rocky, camp]
  similarSpecies: [guinea-grass, feathered-chloris]
  feeding: >-
    Only lightly grazed, as it has few leaves; small birds eat the seeds and use the fluff in nests.
  behaviour: >-
    Short-lived and quick to seed, flowering from spring until early winter. The hairy spikelets
    drift away on the wind.
  habitat: >-
    Road edges, old fields and stony ground.
  conservation: >-
    A native healer of bare soil that has become a weed on other continents.
  fieldNotes: >-
    Silky, open plumes start a shining wine red and fade through pink to silvery white. Guinea grass
    has a similar outline but smooth spikelets. It is loveliest against low sun, along the verges of
    the south-west.

- id: carrot-seed-grass
  commonName: Carrot-seed Grass
  scientificName: Tragus berteronianus
  afrikaansName: Kousklits
  otherNames: [Small Carrot-seed Grass, Bur Grass]
  category: plant
  family: Poaceae
  sizeClass: xs
  colours: [green, tan, purple]
  habitats: [grassland, woodland, mopane, camp]
  similarSpecies: [cats-tail, tassel-three-awn]
  feeding: >-
    Too small to matter to most grazers, although ants and seed-eating birds collect the grain.
  behaviour: >-
    An annual that completes its life in a few wet weeks, spreading as burs on fur and feet. Only
    the seed survives the dry season.
  habitat: >-
    Hard, bare, compacted soil.
  conservation: >-
    Often the first grass on damaged ground; large amounts point to overgrazing or recent drought.
  fieldNotes: >-
    Ankle-high stems carry narrow spikes packed with tiny, hooked burs like carrot seeds. The short
    leaves are fringed with stiff hairs. Cat's tail is taller and soft-bristled. Look beside camp
    paths and on trampled ground around waterholes.

- id: cats-tail
  commonName: Cat's Tail
  scientificName: Perotis patens
  afrikaansName: Katstertgras
  otherNames: [Bottlebrush Grass, Purple Spike Grass]
  category: plant
  family: Poaceae
  sizeClass: xs
  otherSizeClass: s
  colours: [purple, green, tan, red]
  habitats: [woodland, grassland, rocky]
  similarSpecies: [carrot-seed-grass, blue-buffalo-grass, golden-bristle-grass]
  feeding: >-
    Offers very little leaf, so grazers take it only in passing.
  behaviour: >-
    A short-lived, loosely tufted grass that flowers for most of summer and autumn. Ripe spikelets
    drop off whole, each with its two long awns, leaving a bare stalk.
  habitat: >-
    Poor, dry sand and open, disturbed patches.
  conservation: >-
    Not threatened; where it is plentiful, the soil is usually infertile or overused.
  fieldNotes: >-
    A slim, straight, soft brush of purple bristles rises above a few short, broad, wavy, blue-green
    leaves. Blue buffalo grass is much bushier, with thicker heads. Find it on sandy verges under
    silver cluster-leaf trees, as around Pretoriuskop.

- id: curly-leaf
  commonName: Curly Leaf
  scientificName: Eragrostis rigidior
  afrikaansName: Krulblaar
  otherNames: [Broad Curly Leaf, Curly-leaved Love Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, grey, tan]
  habitats: [woodland, mopane, grassland]
  similarSpecies: [saw-tooth-love-grass, sand-quick, herringbone-grass]
  feeding: >-
    Zebra and buffalo eat the young growth, but the wiry stems make it second-rate grazing.
  behaviour: >-
    A tufted perennial that opens sparse, grey-green flower heads from October to May. The lowest
    branches of each head usually form a whorl.
  habitat: >-
    Sandy and loamy bushveld, especially on disturbed ground.
  conservation: >-
    Spreads when better grasses are grazed out, so ecologists watch its abundance.
  fieldNotes: >-
    The dry leaves coil into ringlets along hard, often kneed stems. Its spikelets are tiny and
    narrow, nothing like the broad ones of saw-tooth love grass. Common across the western granites,
    it is easiest to recognise in winter.

- id: feathered-chloris
  commonName: Feathered Chloris
  scientificName: Chloris virgata
  afrikaansName: Witpluim-chloris
  otherNames: [Feather-top Chloris, Feather Finger Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, white, tan, yellow]
  habitats: [grassland, woodland, mopane, camp]
  similarSpecies: [common-finger-grass, couch-grass]
  feeding: >-
    Impala, wildebeest and warthogs graze it while it is green, and queleas take the seed.
  behaviour: >-
    An annual that springs up soon after rain, sometimes rooting from its lower joints. Each young
    head emerges from a swollen upper leaf sheath.
  habitat: >-
    Disturbed clay, pan edges and roadside hollows where water collects.
  conservation: >-
    Gives rapid cover after drought, until perennial grasses return.
  fieldNotes: >-
    Silky, whitish spikes are held upright and close together, like a half-closed shaving brush.
    Those of finger grass and couch grass are thin, smooth and spreading. Look on brackish flats and
    in road drains from December onwards.

- id: herringbone-grass
  commonName: Herringbone Grass
  scientificName: Pogonarthria squarrosa
  afrikaansName: Sekelgras
  otherNames: [Sickle Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, brown, tan, grey]
  habitats: [woodland, grassland, mopane]
  similarSpecies: [curly-leaf, bushveld-signal-grass]
  feeding: >-
    Hard and unpalatable, it is generally ignored by grazing animals.
  behaviour: >-
    Forms sparse, short-lived tufts with stiffly erect stems, flowering from November to May. The
    dry heads keep their shape and stay recognisable well into the winter.
  habitat: >-
    Deep, leached sand in open woodland.
  conservation: >-
    A reliable indicator of poor or previously disturbed sandy soil, and in no danger.
  fieldNotes: >-
    Short side branches curve upwards like little sickles along a straight stalk, so that the
    narrow, brownish head resembles a fish skeleton. Signal grass has fewer, thicker branches. It is
    common on granite crests, among bushwillows and cluster-leafs.

- id: nine-awned-grass
  commonName: Nine-awned Grass
  scientificName: Enneapogon cenchroides
  afrikaansName: Negenaaldgras
  otherNames: [Fur Grass, Common Nine-awned Grass]
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, green, tan, purple]
  habitats: [mopane, woodland, grassland, rocky]
  similarSpecies: [sand-quick, blue-buffalo-grass]
  feeding: >-
    Grazers use it moderately, mainly when little else has come up.
  behaviour: >-
    Usually annual, germinating in great numbers when good rain follows a dry year. It flowers from
    midsummer, and the wind scatters its plumed seeds.
  habitat: >-
    Hot, stony or sandy veld, including lime-rich soils.
  conservation: >-
    A useful pioneer that shields drought-bared ground from erosion.
  fieldNotes: >-
    Dense, furry, grey-green heads taper to a point and dry to pale straw. Every seed wears a crown
    of nine feathery bristles, against five in sand quick, and the stems are slightly sticky.
    Abundant in the mopane country around Olifants and Letaba.

- id: stinking-grass
  commonName: Stinking Grass
  scientificName: Bothriochloa radicans
  afrikaansName: Stinkgras
  category: plant
  family: Poaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, tan, purple, grey]
  habitats: [grassland, mopane, woodland]
  similarSpecies: [red-grass, common-finger-grass]
  feeding: >-
    Aromatic oils make it distasteful, so zebra and buffalo eat it only when better grasses are
    gone.
  behaviour: >-
    A shrubby perennial whose branching stems root at the lower joints. It flowers from October to
    April.
  habitat: >-
    Heavy basalt clay and stony flats.
  conservation: >-
    Expands with overgrazing and frequent fire, displacing red grass.
  fieldNotes: >-
    Untidy, pale tufts have a ring of white hairs at each joint, and silky heads of several short,
    crowded branches. Bruised leaves give off a strong, aromatic smell. Ungrazed stands on the
    plains around Satara and north of Letaba are often this species.

- id: tassel-three-awn
  commonName: Tassel Three-awn
  scientificName: Aristida congesta
  afrikaansName: Katstertsteekgras
  otherNames: [Cat's-tail Three-awn, Steekgras]
  category: plant
  family: Poaceae
  sizeClass: xs
  otherSizeClass: s
  colours: [tan, white, green]
  habitats: [grassland, woodland, mopane, rocky]
  similarSpecies: [carrot-seed-grass, nine-awned-grass, spear-grass]
  feeding: >-
    Eaten only when very young, since the leaves are wiry and the seeds prickly.
  behaviour: >-
    A weak perennial that flowers through summer and soon bleaches almost white. Heavy seeding lets
    it fill gaps quickly after drought.
  habitat: >-
    Bare, hard or overused ground on most soils.
  conservation: >-
    A classic sign of degraded veld, although it does help to hold the soil.
  fieldNotes: >-
    Thin stems end in a tight, bristly tassel. Each needle-pointed seed carries three spreading awns
    and readily lodges in socks; nine-awned grass is softer and greyer. It is found on gravel
    shoulders and trampled patches all over the park.
