- id: cape-dwarf-gecko
  commonName: Cape Dwarf Gecko
  scientificName: Lygodactylus capensis
  afrikaansName: Gewone dwerggeitjie
  otherNames: [Common dwarf gecko]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown, tan]
  habitats: [camp, woodland, mopane, riverine, thicket]
  activity: day
  similarSpecies: [tropical-house-gecko]
  feeding: >-
    Waits beside ant and termite trails and picks off the passing workers.
  behaviour: >-
    Active in daylight, unlike most geckos. It has a gripping pad under the tail tip as well as on
    the toes, and sidles round a branch when watched.
  habitat: >-
    Tree trunks, shrubs, fence poles and sunny walls.
  conservation: >-
    Expanding its range by hitching lifts on vehicles and nursery plants.
  fieldNotes: >-
    Only about 7 cm long, grey-brown with a pale stripe along each side and round pupils. House
    geckos are larger, slit-pupilled and nocturnal. Easy to find in any camp or picnic site: check
    railings and trunks in the morning sun.

- id: tropical-house-gecko
  commonName: Tropical House Gecko
  scientificName: Hemidactylus mabouia
  otherNames: [Moreau's tropical house gecko, Common house gecko]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  colours: [grey, tan, pink, brown, white]
  habitats: [camp, woodland, riverine, mopane, rocky]
  activity: night
  similarSpecies: [turners-thick-toed-gecko, cape-dwarf-gecko]
  feeding: >-
    Stalks moths, flying termites and cockroaches, having learnt that lamps bring them within reach.
  behaviour: >-
    Males defend a patch of wall with soft ticking calls and fierce scuffles. Its skin turns pale
    under lights and darkens by day.
  habitat: >-
    Buildings, and naturally the loose bark and hollows of large trees.
  conservation: >-
    An African native that has travelled with cargo to become invasive in the Americas.
  fieldNotes: >-
    Slim, flat and almost translucent pinkish grey, with faint wavy bars and large lidless eyes.
    Turner's gecko is much stockier and rougher. Switch on the veranda light of nearly any bungalow
    and one will appear soon after dark.

- id: turners-thick-toed-gecko
  commonName: Turner's Thick-toed Gecko
  scientificName: Chondrodactylus turneri
  otherNames: [Turner's gecko, Turner's tubercled gecko]
  scientificSynonyms: [Pachydactylus turneri]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown, tan, white, black]
  habitats: [rocky, camp, woodland, mopane]
  activity: night
  similarSpecies: [tropical-house-gecko, wahlbergs-velvet-gecko]
  feeding: >-
    Strong jaws deal with beetles, grasshoppers, termites and almost any other insect that it can
    swallow.
  behaviour: >-
    Often lives in groups that pack into one crevice by day. Like most geckos it cannot blink, and
    licks its eyes clean.
  habitat: >-
    Cracked rock outcrops, hollow trees and the walls of buildings.
  conservation: >-
    Plentiful across the dry savannas, and has gained shelter from human structures.
  fieldNotes: >-
    Stout and big-headed, covered in rows of raised warts, with dark wavy bands and sometimes
    scattered white dots. Wahlberg's velvet gecko is as large but smooth. Look high on the walls of
    huts and ablution blocks at night, especially in central and northern camps.

- id: wahlbergs-velvet-gecko
  commonName: Wahlberg's Velvet Gecko
  scientificName: Homopholis wahlbergii
  scientificSynonyms: [Homopholis walbergii]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, brown, black, white, tan]
  habitats: [woodland, camp, riverine, rocky, mopane]
  activity: night
  similarSpecies: [turners-thick-toed-gecko, tropical-house-gecko]
  feeding: >-
    Beetles are its chief prey, along with many other insects and even millipedes.
  behaviour: >-
    Sometimes appears beside its retreat by day, but roams further only after dark. Females lay
    pairs of large, hard-shelled eggs.
  habitat: >-
    Hollow trees, loose bark, rock fissures, old swallow nests and thatch.
  conservation: >-
    Confined to south-eastern Africa but common there, provided that big old trees remain.
  fieldNotes: >-
    A plump gecko up to about 20 cm long, with soft, velvety grey skin marked by pale chevrons; some
    males have two black stripes. It has none of the warts of Turner's gecko. Shine a torch along
    the roof beams of thatched rondavels after dark.

- id: speckled-thick-toed-gecko
  commonName: Speckled Thick-toed Gecko
  scientificName: Pachydactylus punctatus
  otherNames: [Speckled gecko, Pointed thick-toed gecko]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, tan, pink]
  habitats: [mopane, woodland, grassland, rocky, camp]
  activity: night
  similarSpecies: [cape-dwarf-gecko, lowveld-flat-gecko]
  feeding: >-
    Snaps up termites, small beetles and spiders among fallen leaves.
  behaviour: >-
    Lives on the ground instead of climbing, walking slowly in the open after sunset. Its plump tail
    stores fat and is readily shed to distract an attacker.
  habitat: >-
    Dry, sandy or stony savanna, hiding under rocks and logs.
  conservation: >-
    Widespread in the drier parts of southern Africa; its variable populations may prove to include
    several species.
  fieldNotes: >-
    Finger-length, smooth and round-bodied, pale to purplish brown with fine dark speckles and a
    rather pointed snout. The dwarf gecko is striped and climbs by day. Search bare ground by
    torchlight inside the northern camps on warm nights.

- id: lowveld-flat-gecko
  commonName: Lowveld Flat Gecko
  scientificName: Afroedura langi
  otherNames: [Lang's flat gecko, Lang's rock gecko]
  scientificSynonyms: [Afroedura pondolia langi]
  category: reptile
  family: Gekkonidae
  iucn: LC
  sizeClass: xs
  colours: [tan, brown, pink, grey, black]
  habitats: [rocky]
  activity: night
  similarSpecies: [tropical-house-gecko, speckled-thick-toed-gecko]
  feeding: >-
    Catches ants, little beetles and other small insects on rock faces.
  behaviour: >-
    Its flattened body slides into cracks too tight for most predators. It emerges at dusk, clinging
    to overhangs with paired pads at the toe tips.
  habitat: >-
    Shaded crevices and flaking slabs on bushveld outcrops.
  conservation: >-
    Has a very small world range centred on the Olifants River valley, part of it safeguarded by the
    park.
  fieldNotes: >-
    Small, smooth and very flat, pale brownish with irregular darker bands across the back. The
    house gecko is larger, with fainter bars and small warts. Rarely seen by visitors, as it keeps
    to rocks near the Olifants and moves only at night.
