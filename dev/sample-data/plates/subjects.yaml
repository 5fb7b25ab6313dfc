# The subject of each plate. A species takes the first subject that lists, in this order, its id,
# genus, family or category. Other plants get a tree, shrub or flower by size.

# Mammals
aardvark: Orycteropodidae
baboon: Papio
badger: Mellivora
bandedMongoose: Mungos
bat: Emballonuridae Nycteridae Pteropodidae
buffalo: Syncerus
bushbuck: bushbuck common-eland
cheetah: cheetah
elephant: Elephantidae
galago: Galagidae
genet: Viverridae
giraffe: Giraffidae
hartebeest: lichtensteins-hartebeest tsessebe
hippo: Hippopotamidae
hyena: Hyaenidae
hyrax: Procaviidae Thryonomyidae
impala: impala
jackal: Canidae
kudu: greater-kudu nyala
leopard: leopard
lion: lion
mongoose: mammal
monkey: Cercopithecidae
pangolin: Manidae
porcupine: Hystricidae
rabbit: Leporidae Pedetidae
rat: Macroscelididae
rhino: Rhinocerotidae
sable: Hippotragus
serval: serval
smallAntelope: Bovidae
smallCat: Felidae
spottedHyena: Crocuta
squirrel: Sciuridae
warthog: Suidae
waterbuck: Kobus Redunca
wildDog: Lycaon
wildebeest: Connochaetes
zebra: Equidae

# Birds
barbet: Lybiidae
beeEater: Meropidae Phoeniculidae
bustard: Otididae Burhinidae
cormorant: Anhingidae Phalacrocoracidae
crestedBird: Coliidae Musophagidae Clamator
dove: Columbidae Pteroclidae
drongo: Dicruridae
duck: Anatidae Podicipedidae Fulica
finch: Emberizidae Estrildidae Fringillidae Passeridae Ploceidae Viduidae
fishEagle: african-fish-eagle Pandionidae
flamingo: Phoenicopteridae
gamebird: Phasianidae Rallidae Turnicidae
groundHornbill: Bucorvidae
guineafowl: Numididae
hamerkop: Scopidae
heron: Ardeidae
hoopoe: Upupidae
hornbill: Bucerotidae
ibis: Threskiornithidae
kingfisher: Alcedinidae
longTailedBird: Monarchidae long-tailed-paradise-whydah magpie-shrike pin-tailed-whydah red-collared-widowbird
nightjar: Caprimulgidae
ostrich: Struthionidae
owl: Strigidae Tytonidae
parrot: Psittacidae
pelican: Pelecanidae
plover: Charadriidae Glareolidae Jacanidae
raptor: Accipitridae Falconidae
roller: Coraciidae
sandpiper: Recurvirostridae Rostratulidae Scolopacidae
secretarybird: Sagittariidae
shrike: Corvidae Cuculidae Laniidae Malaconotidae Vangidae
soaringRaptor: Buteo Circus Milvus Terathopius
songbird: bird
stork: Ciconiidae
sunbird: Nectariniidae
swallow: Apodidae Hirundinidae
tern: Laridae
vulture: Gyps hooded-vulture lappet-faced-vulture white-headed-vulture
warbler: Cisticolidae Cercotrichas Cossypha
woodpecker: Picidae

# Reptiles and frogs
adder: Pythonidae Viperidae
chameleon: Chamaeleonidae
cobra: Naja
crocodile: Crocodylidae
frog: frog
gecko: Gekkonidae
lizard: Agamidae Cordylidae Gerrhosauridae Lacertidae Scincidae Varanidae
snake: reptile Acontias
spottedFrog: Bufonidae Hyperoliidae Ptychadenidae
tortoise: Pelomedusidae Testudinidae

# Insects
ant: Formicidae Hodotermitidae Mutillidae Termitidae
bee: Apidae
butterfly: Lycaenidae Nymphalidae Papilionidae Pieridae
cricket: Pyrgomorphidae Tettigoniidae
dragonfly: Chlorocyphidae Gomphidae Libellulidae
fly: Cicadidae Culicidae
ladybug: Coccinellidae
long-antennae-bug: Cerambycidae Meloidae Reduviidae
mantis: Hymenopodidae Mantidae
moth: Erebidae Notodontidae Saturniidae
scarab-beetle: insect

# Plants
aloe: Asparagaceae Asphodelaceae Velloziaceae
baobab: Adansonia
euphorbia: Euphorbia
flower: Adenium Amaryllidaceae Colchicaceae Hibiscus Lamiaceae Orchidaceae Pedaliaceae
grass: Poaceae
lotus: Nymphaeaceae
palm: Arecaceae
reed: Typhaceae
thornTree: Albizia Dichrostachys Faidherbia Senegalia Vachellia
