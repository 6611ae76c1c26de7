# Builds the Android library for the host, with the JDK's jni.h in place of the NDK's.
cmake_minimum_required(VERSION 3.24)
project(media_engine_host LANGUAGES CXX)

find_package(JNI REQUIRED COMPONENTS JVM)
set(CMAKE_LIBRARY_OUTPUT_DIRECTORY ${CMAKE_BINARY_DIR})
add_subdirectory(../../../modules/media-engine/android android)
target_include_directories(media_engine SYSTEM PRIVATE ${JNI_INCLUDE_DIRS})
# An error for a field of media_core.h that the binding does not set.
target_compile_options(media_engine PRIVATE -Wall -Werror=missing-field-initializers)
